import {expect} from '@playwright/test';
import jsQR from 'jsqr';
import sharp from 'sharp';
import {encodeQrImage} from '../../server/src/platform/files';

export async function decodeQrCode(image) {
  const {data, info} = await sharp(image)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
}

/** Operates the app in one browser context. Locators skip the screens that are behind the current one. */
export class TestPhone {
  constructor(readonly page) {}

  getText(text) {
    return this.page
      .getByText(text)
      .filter({visible: true})
      .and(this.page.locator(':not([aria-hidden="true"] *)'));
  }

  getControl(name, role = 'button') {
    return this.page.getByRole(role, {name, exact: true});
  }

  tapControl(name, role = 'button') {
    return this.getControl(name, role).first().click();
  }

  /** Taps each of `names` in turn. */
  async tapButtons(...names) {
    for (const name of names) {
      await this.tapControl(name);
    }
  }

  openTab(name) {
    return this.tapControl(new RegExp(`^${name}`), 'tab');
  }

  confirmDialog(name) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', {name, exact: true})
      .click();
  }

  getField(label) {
    return this.page
      .getByLabel(label, {exact: true})
      .and(this.page.locator('input, textarea, select'))
      .filter({visible: true});
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  async choosePhoto(buttonName, buffer) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapControl(buttonName),
    ]);
    await chooser.setFiles({name: 'photo.png', mimeType: 'image/png', buffer});
  }

  /** Returns the content of the file that tapping `buttonName` shares. */
  async readSharedFile(buttonName) {
    const [download] = await Promise.all([
      this.page.waitForEvent('download'),
      this.tapControl(buttonName),
    ]);
    return Buffer.concat(await (await download.createReadStream()).toArray());
  }

  /** Shows `buffer` to the camera, after enough time for the scanner to have re-armed. */
  async scanImage(buffer) {
    await this.shiftClock(4000);
    await this.getField('Image to decode').setInputFiles({
      name: 'code.png',
      mimeType: 'image/png',
      buffer,
    });
  }

  async scanCode(text) {
    await this.scanImage(
      Buffer.from((await encodeQrImage('code.png', text)).base64, 'base64'),
    );
  }

  getState() {
    return this.page.evaluate(() => window.phone.getState());
  }

  updateState(changes) {
    return this.page.evaluate(
      value => window.phone.updateState(value),
      changes,
    );
  }

  setNetwork(network) {
    return this.updateState({network});
  }

  blockPermission(name) {
    return this.page.evaluate(
      value => window.phone.setPermission(value, 'blocked'),
      name,
    );
  }

  shiftClock(shiftMs) {
    return this.page.evaluate(value => window.phone.shiftClock(value), shiftMs);
  }

  reportPosition(position) {
    return this.page.evaluate(
      value =>
        window.phone.sendSignal('position', {
          accuracyMetres: 20,
          timestamp: window.phone.getTime(),
          ...value,
        }),
      position,
    );
  }

  async listReminderAlarms() {
    return (await this.getState()).scheduled.filter(notification =>
      notification.id.startsWith('session:'),
    );
  }

  readStorage() {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  /** Restarts the app once `storedText` has reached its storage. */
  async restartApp(storedText) {
    await expect.poll(() => this.readStorage()).toContain(storedText);
    await this.page.reload();
  }
}
