/* global DOMParser */

const REFRESH_INTERVAL_MS = 1_000;
const TOAST_DURATION_MS = 5_000;

const toast = document.getElementById('toast');
let toastTimer;

function showToast(message, tone) {
  toast.textContent = message;
  toast.className = tone;
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

async function fetchText(path, options) {
  const response = await fetch(path, options).catch(() => {
    throw new Error('The simulator is not running.');
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(text);
  }
  return text;
}

function updateSection(section, newSection) {
  // Replacing a button between press and release would lose the click.
  if (section.isEqualNode(newSection) || section.matches(':active')) {
    return;
  }
  const focusIndex = [...section.querySelectorAll('button')].indexOf(
    document.activeElement,
  );
  section.replaceWith(newSection);
  // Focusing would otherwise take the keyboard from the phone preview.
  if (document.hasFocus()) {
    newSection
      .querySelectorAll('button')
      [focusIndex]?.focus({ preventScroll: true });
  }
}

async function refreshPage() {
  const page = new DOMParser().parseFromString(
    await fetchText('/'),
    'text/html',
  );
  for (const section of document.querySelectorAll('[data-live]')) {
    updateSection(section, page.getElementById(section.id));
  }
}

async function runAction({ path, body, confirmation }) {
  await fetchText(`/control${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  });
  showToast(confirmation, 'success');
  await refreshPage();
}

function showError(error) {
  showToast(error.message, 'danger');
}

document.addEventListener('click', ({ target }) => {
  if (target.matches('button[data-path]')) {
    runAction(target.dataset).catch(showError);
  }
});

document.addEventListener('submit', (event) => {
  event.preventDefault();
  const body = JSON.stringify(Object.fromEntries(new FormData(event.target)));
  runAction({ ...event.target.dataset, body }).catch(showError);
});

setInterval(() => refreshPage().catch(showError), REFRESH_INTERVAL_MS);
