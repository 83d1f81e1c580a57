export const notifications = {
  title: 'Notifications',
  unreadCount: '{{count}} unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'New requests, replies and picked slots show up here.',
  shareLink: 'Share your booking link',
  reminder: { title: '{{name}} at {{time}}' },
  permission: {
    title: 'Notifications are off on this phone',
    undeterminedMessage:
      'Turn them on to hear about new requests, replies and your next appointment.',
    deniedMessage:
      'Allow them in your phone’s settings to hear about new requests, replies and your next appointment.',
    request: 'Turn on notifications',
  },
  settings: {
    title: 'Notification settings',
    appointments: 'Your appointments',
    reminder: 'Remind me',
    reminderOff: 'Never',
    reminderBefore: '{{duration}} before',
    email: 'Email',
    emailFallback: 'Email what I miss',
    emailFallbackHint:
      'Phones can be slow to alert you while the app is closed, so we email anything still unread after 5 minutes.',
    emailUnverified: 'Verify your email address in Settings to get these.',
    kinds: 'Tell me about',
    kindsHint: 'Anything you turn off still shows in your notification list.',
    kind: {
      newRequest: 'New requests',
      reply: 'Replies',
      slotPicked: 'Picked slots',
      offerExpired: 'Expired offers',
      sendFailed: 'Messages that fail',
      depositOverdue: 'Overdue deposits',
      depositReported: 'Deposits reported paid',
      consentSigned: 'Signed consent forms',
      healedPhoto: 'Healed photos',
      clientErased: 'Clients deleting their data',
    },
  },
} as const;
