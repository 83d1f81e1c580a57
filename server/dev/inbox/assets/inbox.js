import {
  CHANNEL_LABELS,
  canReplyTo,
  createBubble,
  createConversationButton,
  timeFormat,
} from './elements.js';

const POLL_INTERVAL_MS = 1000;

const getElement = id => document.getElementById(id);

let messages = [];
let selectedRecipient;
let quotedMessage;
let serverNow;

function listThread() {
  return messages.filter(message => message.to === selectedRecipient);
}

function renderConversations() {
  const lastMessages = [
    ...Map.groupBy(messages.toReversed(), message => message.to).values(),
  ].map(([newest]) => newest);
  getElement('conversations').replaceChildren(
    ...lastMessages.map(message =>
      createConversationButton(message, message.to === selectedRecipient, () =>
        selectRecipient(message.to),
      ),
    ),
  );
}

function renderThread() {
  const thread = listThread();
  getElement('recipient').textContent =
    selectedRecipient ?? "The client's phone";
  getElement('channel').textContent =
    CHANNEL_LABELS[thread[0]?.channel] ?? 'Email and WhatsApp';
  getElement('empty-state').hidden = thread.length > 0;
  getElement('composer').hidden = !thread.some(canReplyTo);

  const container = getElement('thread');
  container.hidden = thread.length === 0;
  container.replaceChildren(
    ...thread.map(message => createBubble(message, setQuotedMessage)),
  );
  container.scrollTop = container.scrollHeight;
}

function renderAttachment() {
  const [photo] = getElement('photo').files;
  getElement('attachment').hidden = !photo;
  getElement('attachment').textContent = photo ? `× ${photo.name}` : '';
}

function removeAttachment() {
  getElement('photo').value = '';
  renderAttachment();
}

function setQuotedMessage(message) {
  quotedMessage = message;
  getElement('quote').hidden = !message;
  getElement('quote').textContent = message
    ? `× Quoting: ${message.body || 'Photo'}`
    : '';
}

function selectRecipient(recipient) {
  selectedRecipient = recipient;
  setQuotedMessage(undefined);
  renderConversations();
  renderThread();
}

async function fetchUpdates() {
  const response = await fetch(
    `/dev/inbox/updates?after=${messages.at(-1)?.id ?? ''}`,
  );
  const update = await response.json();
  serverNow = new Date(update.now);
  getElement('clock').textContent = timeFormat.format(serverNow);
  getElement('refuse').checked = update.isRefusing;
  if (update.startIndex === messages.length && update.messages.length === 0) {
    return;
  }

  messages = [...messages.slice(0, update.startIndex), ...update.messages];
  if (listThread().length === 0) {
    selectRecipient(messages.at(-1)?.to);
    return;
  }
  renderConversations();
  if (update.messages.some(message => message.to === selectedRecipient)) {
    renderThread();
  }
}

async function pollUpdates() {
  try {
    await fetchUpdates();
    getElement('connection-error').hidden = true;
  } catch {
    getElement('connection-error').hidden = false;
  }
  setTimeout(pollUpdates, POLL_INTERVAL_MS);
}

/** Resolves to whether the server accepted the request, and shows its refusal otherwise. */
async function sendCommand(method, url, body) {
  const errorElement = getElement('action-error');
  try {
    const response = await fetch(url, {
      method,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error((await response.json()).detail);
    }
    errorElement.hidden = true;
    await fetchUpdates();
    return true;
  } catch (error) {
    errorElement.textContent = error.message;
    errorElement.hidden = false;
    return false;
  }
}

function readAsBase64(file) {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(file);
  });
}

async function sendReply(event) {
  event.preventDefault();
  const parent = quotedMessage ?? listThread().findLast(canReplyTo);
  const [photo] = getElement('photo').files;
  const reply = {
    body: getElement('reply-body').value,
    photo: photo && (await readAsBase64(photo)),
    isQuoting: Boolean(quotedMessage),
  };
  getElement('send').disabled = true;
  if (
    await sendCommand('POST', `/dev/inbox/messages/${parent.id}/replies`, reply)
  ) {
    getElement('reply-body').value = '';
    removeAttachment();
    setQuotedMessage(undefined);
  }
  getElement('send').disabled = false;
}

function setClock(now) {
  return sendCommand('PUT', '/dev/clock', { now });
}

getElement('composer').addEventListener('submit', sendReply);
getElement('photo').addEventListener('change', renderAttachment);
getElement('attachment').addEventListener('click', removeAttachment);
getElement('quote').addEventListener('click', () =>
  setQuotedMessage(undefined),
);
getElement('reset-clock').addEventListener('click', () => setClock(new Date()));
getElement('refuse').addEventListener('change', event =>
  sendCommand('PUT', '/dev/channel', {
    mode: event.target.checked ? 'refuse' : 'accept',
  }),
);
for (const button of document.querySelectorAll('[data-advance-min]')) {
  button.addEventListener('click', () =>
    setClock(
      new Date(serverNow.getTime() + button.dataset.advanceMin * 60_000),
    ),
  );
}
pollUpdates();
