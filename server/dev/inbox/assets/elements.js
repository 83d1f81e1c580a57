export const CHANNEL_LABELS = { email: 'Email', whatsapp: 'WhatsApp' };

export const timeFormat = new Intl.DateTimeFormat('en-GB', {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'short',
});

const URL_PATTERN = /(https?:\/\/\S*[^\s.,)])/;

/** Falsy children are left out. Strings become text nodes, so no message is parsed as markup. */
function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

function createLink(label, href, className = '') {
  return createElement('a', { href, className, target: '_blank' }, label);
}

function createParagraph(text) {
  // split puts the captured URLs at the odd indexes.
  const parts = text
    .split(URL_PATTERN)
    .map((part, index) => (index % 2 === 1 ? createLink(part, part) : part));
  return createElement('p', {}, ...parts);
}

function createSecondaryLinks(message, messageUrl) {
  const links = [
    message.bookingUrl && createLink('Your booking', message.bookingUrl),
    message.calendar && createLink('Invitation', `${messageUrl}/invite.ics`),
    message.unsubscribeUrl && createLink('Unsubscribe', message.unsubscribeUrl),
    message.channel === 'email' &&
      !message.isReply &&
      createLink('HTML', `${messageUrl}/html`),
  ];
  return (
    links.some(Boolean) &&
    createElement('p', { className: 'links secondary' }, ...links)
  );
}

export function canReplyTo(message) {
  return (
    !message.isReply &&
    (message.channel === 'whatsapp' || Boolean(message.replyTo))
  );
}

export function createBubble(message, onQuote) {
  const messageUrl = `/dev/inbox/messages/${message.id}`;
  return createElement(
    'article',
    { className: message.isReply ? 'bubble reply' : 'bubble' },
    message.senderName &&
      createElement('p', { className: 'caption accent' }, message.senderName),
    message.channel === 'email' &&
      message.subject &&
      createElement('strong', {}, message.subject),
    message.hasImage &&
      createElement('img', {
        src: `${messageUrl}/image`,
        alt: 'Attached photo',
      }),
    message.body && createParagraph(message.body),
    message.code && createElement('p', { className: 'code' }, message.code),
    message.action &&
      createLink(message.action.label, message.action.url, 'primary'),
    createSecondaryLinks(message, messageUrl),
    createElement(
      'footer',
      { className: 'secondary' },
      timeFormat.format(new Date(message.createdAt)),
      canReplyTo(message) &&
        createElement('button', { onclick: () => onQuote(message) }, 'Quote'),
    ),
  );
}

export function createConversationButton(lastMessage, isSelected, onSelect) {
  return createElement(
    'button',
    {
      className: 'conversation',
      ariaCurrent: String(isSelected),
      onclick: onSelect,
    },
    createElement(
      'span',
      { className: `caption ${lastMessage.channel}` },
      CHANNEL_LABELS[lastMessage.channel],
    ),
    createElement('strong', {}, lastMessage.to),
    createElement(
      'span',
      { className: 'secondary' },
      lastMessage.body || 'Photo',
    ),
  );
}
