export const chat = {
  title: 'Chat',
  openRequest: 'Open request',
  list: {
    search: 'Search chats by client name',
    emptyTitle: 'No chats yet',
    emptyMessage:
      'Open a request to message the client. Their replies from WhatsApp and email arrive here.',
    openRequests: 'Go to requests',
    preview: {
      received: '{{text}}',
      unread: '{{text}}',
      own: 'You: {{text}}',
      automated: 'Automated: {{text}}',
      failed: 'Not sent: {{text}}',
      draft: 'Draft: {{text}}',
    },
  },
  thread: {
    emptyTitle: 'No messages yet',
    emptyMessage:
      'Your own phone number and email address stay private when you write here.',
  },
  message: {
    photo: 'Photo',
    spoken: { in: 'Client: {{text}}', out: 'You: {{text}}' },
    openPhoto: 'Open photo',
    automated: 'Automated · {{name}}',
    receipt: 'Request receipt',
    status: 'Booking update',
    otherSender: 'From {{address}}',
    nextAttempt: 'Not through yet. We’ll try again at {{time}}.',
    sending: 'Sending',
    notSent: 'Not sent',
    photoMissing: 'This photo is no longer available. Attach it again.',
    interrupted: 'The app closed before this was sent.',
    state: {
      queued: 'Queued',
      sent: 'Sent',
      delivered: 'Delivered',
      failed: 'Failed',
    },
  },
  offer: {
    preview: 'Slots offered',
    title_one: 'Slot offered · {{duration}}',
    title_other: 'Slots offered · {{duration}}',
    expires: 'Expires {{day}} {{time}}',
    withdraw: 'Withdraw',
    state: { picked: 'Booked', expired: 'Expired', withdrawn: 'Withdrawn' },
  },
  composer: {
    message: 'Message',
    send: 'Send',
    attach: 'Attach photos',
    removePhoto: 'Remove photo {{position}}',
    shortcuts: 'Shortcuts',
    tooLong_one: 'That’s {{count}} character too long for one message.',
    tooLong_other: 'That’s {{count}} characters too long for one message.',
    offerSlots: 'Offer slots',
    offerSlotsHint: 'Up to three times and a price',
  },
  nextSlot: {
    share: 'Share next open slot',
    searching: 'Checking your calendar…',
    none: 'No free {{duration}} slot in your availability',
    unavailable: 'Your calendar can’t be checked right now',
    shared: '{{time}} offered',
  },
  unreachable: {
    openClient: 'Open client details',
    optedOut: {
      title: '{{name}} has opted out',
      message:
        'Nothing is sent to them, reminders included, until they reply START.',
    },
    noContact: {
      title: 'No way to reach {{name}} yet',
      message:
        'Add an email address or a WhatsApp number to message them from here.',
    },
    noConsent: {
      title: '{{name}} hasn’t agreed to WhatsApp',
      message:
        'Confirm that they’ve agreed in their details, or switch them to email.',
    },
  },
  replyTemplates: {
    title: 'Saved replies',
    subtitle: 'Ready in every chat',
    add: 'Add a saved reply',
    emptyTitle: 'No saved replies yet',
    emptyMessage:
      'Write your usual answers once, such as prices or how to prepare, and drop them into any chat.',
    newTitle: 'New saved reply',
    editTitle: 'Edit saved reply',
    name: 'Title',
    nameExample: 'Deposit details',
    nameHint: 'Only you see this.',
    text: 'Reply',
    saved: 'Reply saved',
    delete: 'Delete reply',
    deleteTitle: 'Delete this saved reply?',
    deleteMessage: 'Messages you’ve already sent with it stay as they are.',
    deleted: 'Reply deleted',
  },
} as const;
