const REFRESH_INTERVAL_MS = 1500;
const STATUS_DURATION_MS = 3000;
const UNREACHABLE_TEXT = 'The dev server does not answer. Is npm run dev still running?';

const statusElement = document.getElementById('status');
let statusTimer;
let renderedRegions = readRegions(document);

function readRegions(page) {
  const regions = [...page.querySelectorAll('[data-region]')];
  return new Map(regions.map((region) => [region.dataset.region, region.innerHTML]));
}

function showStatus(text) {
  statusElement.textContent = text;
  clearTimeout(statusTimer);
  statusTimer = setTimeout(() => (statusElement.textContent = ''), STATUS_DURATION_MS);
}

/** Replaces only the regions that changed, so typed text and open messages stay in the others. */
async function refreshRegions() {
  const response = await fetch('/');
  if (!response.ok) throw new Error(`GET / returned status ${response.status}`);
  const newRegions = readRegions(
    new DOMParser().parseFromString(await response.text(), 'text/html'),
  );
  for (const region of document.querySelectorAll('[data-region]')) {
    const markup = newRegions.get(region.dataset.region);
    if (markup === renderedRegions.get(region.dataset.region)) continue;
    const focusIndex = [...region.querySelectorAll('button')].indexOf(document.activeElement);
    region.innerHTML = markup;
    region.querySelectorAll('button')[focusIndex]?.focus({ preventScroll: true });
  }
  renderedRegions = newRegions;
}

/** A number field shows euros, and is sent as cents. */
function readFields(form) {
  return Object.fromEntries(
    [...form.querySelectorAll('input')].map((input) => [
      input.name,
      input.type === 'number' ? Math.round(input.valueAsNumber * 100) : input.value,
    ]),
  );
}

async function sendButtonRequest({ dataset, form }) {
  if (form && !form.reportValidity()) return;
  const { method, path, body } = JSON.parse(dataset.request);
  const response = await fetch(path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ ...body, ...(form && readFields(form)) }),
  });
  showStatus(response.ok ? 'Done' : (await response.json()).message);
  await refreshRegions();
}

async function copyText(text) {
  await navigator.clipboard.writeText(text);
  showStatus(`Copied ${text}`);
}

document.addEventListener('click', (event) => {
  const button = event.target.closest('button');
  if (button?.dataset.copy) {
    copyText(button.dataset.copy).catch(() => showStatus('The browser refused to copy.'));
  } else if (button?.dataset.request) {
    event.preventDefault();
    sendButtonRequest(button).catch(() => showStatus(UNREACHABLE_TEXT));
  }
});

setInterval(() => {
  if (!document.hidden) refreshRegions().catch(() => showStatus(UNREACHABLE_TEXT));
}, REFRESH_INTERVAL_MS);
