export const availability = {
  title: 'Availability',
  saved: 'Availability saved',
  hours: {
    to: 'to',
    off: 'Off',
    opens: '{{day}} opens',
    closes: '{{day}} closes',
    applyToAll: 'Use {{start}}–{{end}} on every open day',
  },
  granularity: {
    label: 'Slots start every',
    min30: '30 min',
    min60: '1 hour',
    min120: '2 hours',
  },
  none: 'None',
  dayCount_one: '{{count}} day',
  dayCount_other: '{{count}} days',
  notice: {
    title: 'Minimum notice',
    description: 'No slot is offered sooner than this.',
  },
  horizon: {
    title: 'Book up to',
    value: '{{count}} days ahead',
    description: 'No slot is offered further ahead than this.',
  },
  buffer: {
    title: 'Buffer',
    description:
      'Kept free before and after each appointment, for setting up and cleaning down.',
  },
  nextSlot: {
    label: 'Next open slot:',
    loading: 'checking',
    unknown: 'can’t check right now',
    none: 'none with these settings',
    unsaved: 'Save to update your next open slot.',
  },
  overrides: {
    title: 'Different hours on a date',
    add: 'Add a date',
    remove: 'Remove {{date}}',
    hint: 'These replace your weekly hours, even on a day off. To take a day off, block it in the calendar.',
  },
} as const;
