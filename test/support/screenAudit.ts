import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const layouts = [
  {width: 390, height: 844, textScale: 1},
  {width: 320, height: 640, textScale: 1},
  {width: 320, height: 640, textScale: 2},
  {width: 390, height: 844, textScale: 2},
  {width: 820, height: 1100, textScale: 2},
  {width: 820, height: 1100, textScale: 1},
];

/** The browser has no system text size, so font sizes and line heights are multiplied in the page. */
function scaleText(scale) {
  document.querySelector('#text-scale')?.remove();
  const rules = new Set();
  for (const element of document.querySelectorAll(
    '[dir="auto"], input:not([type="file"]), textarea',
  )) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    element.dataset.font = `${fontSize}/${lineHeight}`;
    rules.add(
      `[data-font="${element.dataset.font}"] {font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important}`,
    );
  }
  document.head.append(
    Object.assign(document.createElement('style'), {
      id: 'text-scale',
      textContent: scale === 1 ? '' : [...rules].join(''),
    }),
  );
}

function listLayoutFaults() {
  function isDisplayed(element) {
    const {bottom} = element.getBoundingClientRect();
    return (
      bottom > 0 &&
      element.checkVisibility({opacityProperty: true}) &&
      !element.closest('[aria-hidden="true"]')
    );
  }
  function isInHorizontalScroller(element) {
    return (
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' ||
        isInHorizontalScroller(element.parentElement))
    );
  }
  const faults = [];
  for (const control of [
    ...document.querySelectorAll(
      'button, [role="tab"], [role="switch"], [role="radio"], [role="checkbox"], input, textarea',
    ),
  ].filter(isDisplayed)) {
    const {width, height} = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) {
      faults.push(
        `Target under 48: ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }
  for (const text of [...document.querySelectorAll('[dir="auto"]')].filter(
    isDisplayed,
  )) {
    const box = text.getBoundingClientRect();
    const parentBox = text.parentElement.getBoundingClientRect();
    const isOutsideParent =
      box.right > parentBox.right + 1 || box.bottom > parentBox.bottom + 1;
    if (
      isOutsideParent ||
      ((box.left < -1 || box.right > window.innerWidth + 1) &&
        !isInHorizontalScroller(text))
    ) {
      faults.push(`Text overflows: ${text.textContent}`);
    }
  }
  return faults;
}

async function applyLayout(page, {width, height, textScale}) {
  await page.setViewportSize({width, height});
  // Lists and sheets measure themselves over several frames, and can mount new text meanwhile.
  for (let frame = 0; frame < 4; frame += 1) {
    await page.evaluate(scaleText, textScale);
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function listAxeViolations(page) {
  // Landmarks and heading levels describe web pages, and have no counterpart in a phone app.
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .disableRules(['region', 'page-has-heading-one'])
    .analyze();
  return violations.map(
    ({id, nodes}) => `${id}: ${nodes[0].html.slice(0, 200)}`,
  );
}

/** Checks the current screen with axe, and at each width and text size. Set SCREENSHOT_DIRECTORY to keep pictures. */
export async function auditScreen({page}, name, {spinnerCount = 0} = {}) {
  await expect(page.getByRole('progressbar', {name: 'Loading'})).toHaveCount(
    spinnerCount,
  );
  await page.waitForFunction(() =>
    [
      ...document.querySelectorAll(
        '[aria-modal] [style*="justify-content: flex-end"]',
      ),
    ].every(sheet => getComputedStyle(sheet).opacity === '1'),
  );
  expect.soft(await listAxeViolations(page), `axe on ${name}`).toEqual([]);

  for (const screenLayout of layouts) {
    const label = `${name}-${screenLayout.width}x${screenLayout.textScale}`;
    await applyLayout(page, screenLayout);
    await expect
      .configure({soft: true, timeout: 3000})
      .poll(() => page.evaluate(listLayoutFaults), label)
      .toEqual([]);
    if (process.env.SCREENSHOT_DIRECTORY) {
      await page.screenshot({
        path: path.join(process.env.SCREENSHOT_DIRECTORY, `${label}.png`),
      });
    }
  }
  await applyLayout(page, layouts[0]);
}
