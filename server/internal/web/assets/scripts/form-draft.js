const DRAFT_TTL_MS = 7 * 24 * 60 * 60 * 1000;
const CONTROL_SELECTOR = 'textarea, select, input.input, label.choice input';

/** @typedef {{ savedAt: number, entries: [string, string][] }} Draft */

/** @param {HTMLFormElement} form */
function getDraftKey(form) {
  return `draft:${form.getAttribute('action')}`;
}

/** @param {HTMLInputElement} control */
function isToggle(control) {
  return control.type === 'radio' || control.type === 'checkbox';
}

/** @param {HTMLFormElement} form */
function saveDraft(form) {
  const entries = [...form.querySelectorAll(CONTROL_SELECTOR)]
    .filter(control => (isToggle(control) ? control.checked : control.value))
    .map(control => [control.name, control.value]);
  const draft = { savedAt: Date.now(), entries };
  localStorage.setItem(getDraftKey(form), JSON.stringify(draft));
}

/** @param {HTMLFormElement} form */
function deleteDraft(form) {
  localStorage.removeItem(getDraftKey(form));
}

/** @param {HTMLFormElement} form */
function restoreDraft(form) {
  /** @type {Draft | null} */
  const draft = JSON.parse(localStorage.getItem(getDraftKey(form)));
  if (!draft || Date.now() - draft.savedAt > DRAFT_TTL_MS) {
    deleteDraft(form);
    return;
  }
  const values = new URLSearchParams(draft.entries);
  for (const control of form.querySelectorAll(CONTROL_SELECTOR)) {
    if (!values.has(control.name)) {
      continue;
    }
    if (isToggle(control)) {
      control.checked = values.getAll(control.name).includes(control.value);
    } else {
      control.value = values.get(control.name);
    }
  }
}

/**
 * Runs listener on the draft form of the page at each event of eventType. If
 * the browser blocks storage, listener throws without stopping other scripts.
 * @param {string} eventType
 * @param {(form: HTMLFormElement) => void} listener
 */
function addDraftListener(eventType, listener) {
  document.addEventListener(eventType, () => {
    document.querySelectorAll('form[data-draft]').forEach(listener);
  });
}

addDraftListener('DOMContentLoaded', restoreDraft);
addDraftListener('input', saveDraft);
addDraftListener('reset', deleteDraft);
