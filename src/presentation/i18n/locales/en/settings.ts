export const settings = {
  title: 'Settings',
  search: 'Search',
  version: 'Needlebook {{version}}',
  account: {
    title: 'Account',
    verified: 'Verified',
    unverified: 'Verify',
  },
  preferences: {
    title: 'Preferences',
    notifications: 'Notifications',
  },
  data: {
    title: 'Your data',
    calendarFeed: 'Calendar feed',
    import: 'Import clients and bookings',
    export: 'Export everything',
    exportFormat: 'Spreadsheets and photos in one ZIP',
  },
  timezone: {
    label: 'Time zone',
    search: 'Search by country or big city',
    noticeTitle: 'Your appointments don’t move',
    notice:
      'Each stays at the same moment and shows in the new time zone. Your weekly hours keep their clock times.',
    nextAppointment: 'Your next appointment, with {{name}}',
    saved: 'Time zone saved',
  },
  clock: {
    label: 'Clock',
    h12: '12-hour',
    h24: '24-hour',
    saved: 'Clock saved',
  },
  currency: {
    label: 'Currency',
    search: 'Search by name or code',
    noticeTitle: 'Nothing is converted',
    notice:
      'New requests use this currency. Existing ones keep theirs, with their prices and payments.',
    saved: 'Currency saved',
  },
  deletion: {
    action: 'Request account deletion',
    title: 'Delete account',
    heading: 'This can’t be undone',
    pageTitle: 'Your page goes at once',
    pageMessage: 'Nobody can use your handle again, not even you.',
    messagesTitle: 'Messages stop',
    messagesMessage: 'No more reminders, aftercare or follow-ups.',
    recordsTitle: 'Everything is erased within 30 days',
    recordsMessage: 'Requests, chats, clients, photos and consent records.',
    withoutProfileMessage:
      'You haven’t set up a page, so that is only your email and password.',
    exportTitle: 'Keep a copy first',
    bookedClients_one: '{{count}} booked client won’t be told',
    bookedClients_other: '{{count}} booked clients won’t be told',
    bookedClientsAdvice: 'Message them or cancel their bookings first.',
    confirmTitle: 'Delete your account?',
    confirmMessage_zero: 'All your data is erased for good.',
    confirmMessage_one:
      'All your data is erased for good, and {{count}} booked client won’t be told.',
    confirmMessage_other:
      'All your data is erased for good, and {{count}} booked clients won’t be told.',
    confirm: 'Delete my account',
    keep: 'Keep my account',
    done: 'Your account is closed. Its data will be erased within 30 days.',
  },
} as const;
