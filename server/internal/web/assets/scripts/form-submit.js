const RENDERED_STATUSES = [200, 403, 404, 409, 422];
const NETWORK_ERROR_TEXT =
  'That didn’t send. Everything is still here, so check your connection and try again.';

/** Moves focus to the first refused field, or else to the alert of the page. */
function focusFirstError() {
  const field = document.querySelector('.field-error')?.closest('.field');
  const control = field?.querySelector('textarea, input:not(.photo input)');
  const target = control ?? document.querySelector('.alert:not([hidden])');
  target?.focus({ preventScroll: true });
  (field ?? target)?.scrollIntoView({ block: 'center' });
}

/**
 * @param {HTMLFormElement} form
 * @param {string} message
 */
function showUploadError(form, message) {
  const alert = form.querySelector('[data-upload-error]');
  alert.hidden = false;
  alert.querySelector('span').textContent = message;
  form.querySelector('progress').hidden = true;
  form.removeAttribute('aria-busy');
}

/**
 * Follows a redirect, or shows the returned page. Outside RENDERED_STATUSES the
 * form stays as it is, because the server may not have stored its photos.
 * @param {HTMLFormElement} form
 * @param {XMLHttpRequest} request
 */
function showResponse(form, request) {
  const main = request.response?.querySelector('main');
  const currentUrls = [form.action, location.href.split('#')[0]];
  if (request.status === 200 && !currentUrls.includes(request.responseURL)) {
    form.reset();
    location.replace(request.responseURL);
  } else if (main && RENDERED_STATUSES.includes(request.status)) {
    const focusedId = document.activeElement.id;
    document.querySelector('main').replaceWith(main);
    document.getElementById(focusedId)?.focus();
    focusFirstError();
  } else {
    const reason = main?.querySelector('.alert:not([hidden]), .notice .lead');
    showUploadError(form, reason?.textContent ?? NETWORK_ERROR_TEXT);
  }
}

/**
 * Posts form with XMLHttpRequest, since fetch reports no upload progress.
 * @param {HTMLFormElement} form
 */
function uploadForm(form) {
  const progress = form.querySelector('progress');
  progress.hidden = false;
  form.querySelectorAll('.alert').forEach(alert => {
    alert.hidden = true;
  });

  const request = new XMLHttpRequest();
  request.upload.addEventListener('progress', event => {
    progress.max = event.total;
    progress.value = event.loaded;
  });
  request.addEventListener('loadend', () => showResponse(form, request));
  request.open('POST', form.action);
  request.responseType = 'document';
  request.send(new FormData(form));
}

document.addEventListener('submit', event => {
  const form = event.target;
  if (form.hasAttribute('aria-busy')) {
    event.preventDefault();
    return;
  }
  form.setAttribute('aria-busy', 'true');
  if (form.hasAttribute('data-upload')) {
    event.preventDefault();
    uploadForm(form);
  }
});

// An edited field no longer has the value that was refused.
document.addEventListener('input', event => {
  event.target.closest('.field')?.querySelector('.field-error')?.remove();
  event.target.removeAttribute('aria-invalid');
});

// The back button restores a page as it was left, with its form still busy.
window.addEventListener('pagehide', () => {
  document.querySelector('form[aria-busy]')?.removeAttribute('aria-busy');
});

focusFirstError();
