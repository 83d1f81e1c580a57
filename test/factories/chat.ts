import type { Schema } from '../../src/domain/schema';

export function buildMessage(
  overrides: Partial<Schema<'Message'>> = {},
): Schema<'Message'> {
  return {
    id: 'message-1',
    requestId: 'request-1',
    direction: 'out',
    kind: 'chat',
    body: 'About three hours.',
    channel: 'email',
    state: 'sent',
    canRetry: false,
    createdAt: '2027-06-01T06:30:00Z',
    ...overrides,
  };
}

export function buildReply(
  overrides: Partial<Schema<'Message'>> = {},
): Schema<'Message'> {
  return buildMessage({
    id: 'reply-1',
    direction: 'in',
    state: 'received',
    body: 'Could the moon hang below?',
    createdAt: '2027-06-01T06:45:00Z',
    ...overrides,
  });
}

export function buildChat(
  overrides: Partial<Schema<'Chat'>> = {},
  lastMessageOverrides: Partial<Schema<'MessagePreview'>> = {},
): Schema<'Chat'> {
  const { body, direction, kind, state, createdAt } = buildReply();
  return {
    requestId: 'request-1',
    clientName: 'Maya Okafor',
    status: 'consultation',
    channel: 'email',
    hasUnreadMessages: false,
    lastMessage: {
      body,
      direction,
      kind,
      state,
      createdAt,
      hasImage: false,
      ...lastMessageOverrides,
    },
    ...overrides,
  };
}

export function buildReplyTemplate(): Schema<'ReplyTemplate'> {
  return {
    id: 'template-1',
    title: 'Deposit',
    template: 'Hi {client_name}, the deposit is €100.',
    text: 'Hi Maya, the deposit is €100.',
  };
}

export function buildAutomation(
  overrides: Partial<Schema<'Automation'>> = {},
): Schema<'Automation'> {
  return {
    kind: 'week',
    enabled: true,
    template: 'See you soon',
    defaultTemplate: 'Hi {client_name}, one week to go!',
    preview: [{ text: 'See you soon', isPlaceholder: false }],
    ...overrides,
  };
}

export function buildNotification(
  overrides: Partial<Schema<'Notification'>> = {},
): Schema<'Notification'> {
  return {
    id: 'notification-1',
    kind: 'newRequest',
    requestId: 'request-1',
    title: 'New request from Maya Okafor',
    body: 'Luna moth with a small crescent',
    count: 1,
    isRead: false,
    createdAt: '2027-06-01T06:45:00Z',
    ...overrides,
  };
}

export function buildNotificationPreferences(
  overrides: Partial<Schema<'NotificationPreferences'>> = {},
): Schema<'NotificationPreferences'> {
  return {
    mutedKinds: [],
    isEmailFallbackEnabled: true,
    appointmentReminderMin: 60,
    ...overrides,
  };
}
