/* global document, location, DOMParser, AbortSignal */
const REFRESH_INTERVAL_MS = 1000;
const REQUEST_TIMEOUT_MS = 5000;
const MIN_FONT_PERCENTAGE = 50;

const main = document.querySelector('main');
const reconnectingNotice = document.querySelector('aside');
let displayedHtml = '';

/** Shrinks the text of each panel until long questions and options fit the screen. */
function fitPanels() {
  for (const panel of document.querySelectorAll('.panels > *')) {
    for (
      let percentage = 100;
      percentage >= MIN_FONT_PERCENTAGE;
      percentage -= 5
    ) {
      panel.style.fontSize = `${percentage}%`;
      if (panel.scrollHeight <= panel.clientHeight) {
        break;
      }
    }
  }
}

async function refreshPage() {
  try {
    const response = await fetch(location.href, {
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    const html = page.querySelector('main')?.innerHTML;
    // A proxy's error page and a Wi-Fi portal lack this header.
    if (!html || !response.headers.has('foyer-time')) {
      throw new Error(`Unexpected response with status ${response.status}`);
    }
    if (html !== displayedHtml) {
      displayedHtml = html;
      main.innerHTML = html;
      fitPanels();
    }
    reconnectingNotice.hidden = true;
  } catch {
    reconnectingNotice.hidden = false;
  }
  setTimeout(refreshPage, REFRESH_INTERVAL_MS);
}

window.addEventListener('resize', fitPanels);
refreshPage();
