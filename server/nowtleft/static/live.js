// Keeps the live page current. An unchanged page costs a 304.
const REFRESH_INTERVAL_MS = 5000;
const GONE_STATUS = 410;

let isClosed = false;

function renderPage(html) {
  const page = new DOMParser().parseFromString(html, 'text/html');
  if (page.body.innerHTML !== document.body.innerHTML) {
    const focusedId = document.activeElement.id;
    document.title = page.title;
    document.body.replaceChildren(...page.body.childNodes);
    document.getElementById(focusedId)?.focus({ preventScroll: true });
  }
}

async function refreshPage() {
  if (document.hidden || isClosed) {
    return;
  }
  try {
    const response = await fetch(location.pathname);
    if (response.ok || response.status === GONE_STATUS) {
      const html = await response.text();
      if (!isClosed) {
        renderPage(html);
        isClosed = response.status === GONE_STATUS;
      }
    }
  } catch {
    // Without a connection the page keeps its last state, and the next interval retries.
  }
}

setInterval(refreshPage, REFRESH_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
