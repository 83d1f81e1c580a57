export const deposits = {
  title: 'Deposits',
  state: {
    pending: 'Deposit set',
    due: 'Deposit due',
    overdue: 'Deposit overdue',
    paid: 'Deposit paid',
    refunded: 'Deposit refunded',
    forfeited: 'Deposit forfeited',
  },
  shortState: {
    pending: 'Not due yet',
    due: 'Due',
    overdue: 'Overdue',
    paid: 'Paid',
    refunded: 'Refunded',
    forfeited: 'Forfeited',
  },
  term: {
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    days: '{{count}} days',
    afterBooking: '{{term}} after booking',
  },
  dueDate: {
    afterBooking: 'Due {{term}} after booking',
    future: 'Due {{date}}',
    past: 'Was due {{date}}',
  },
  pricing: {
    title: 'Price and deposit',
    unset: 'Not set',
    price: 'Price',
    deposit: 'Deposit',
    depositAmount: '{{amount}} deposit',
    dueDate: 'Deposit due',
    useDefaultTerm: 'Use {{term}} instead',
    depositAbovePrice: 'This is more than the price.',
    saved: 'Price and deposit saved',
  },
  billing: {
    paid: 'Paid',
    balance: 'Balance',
    overpaid: 'Overpaid',
    outstanding: '{{amount}} still to pay',
    reported: '{{name}} says it’s paid',
    reminded: 'Reminded {{date}}',
    held: 'You still hold {{amount}}',
    heldHint: 'Record a refund, or keep it as forfeited.',
    recordPayment: 'Record a payment',
    recordEntry: 'Payment, refund or forfeit',
    edit: 'Edit price and deposit',
  },
  actions: {
    markReceived: 'Mark received',
    received: '{{amount}} received from {{name}}',
    remind: 'Remind',
    reminded: 'Reminder sent to {{name}}',
    cancelBooking: 'Cancel {{name}}’s booking',
  },
  payment: {
    kindLabel: 'Type',
    kind: { payment: 'Payment', refund: 'Refund', forfeit: 'Forfeit' },
    record: {
      refund: 'Record refund',
      forfeit: 'Record forfeit',
    },
    recorded: {
      payment: '{{amount}} payment recorded',
      refund: '{{amount}} refund recorded',
      forfeit: '{{amount}} recorded as forfeited',
    },
    explanation: {
      payment:
        'Record money that has reached you. {{name}} sees it on their booking page.',
      refund:
        'Needlebook doesn’t move money. Send the refund to {{name}} yourself.',
      forfeit:
        'You keep this money, and it no longer counts towards the price.',
    },
    amount: 'Amount',
    amountAbovePaid: 'That’s more than the {{amount}} you hold.',
    amountZero: 'Enter an amount above zero.',
    suggestion: {
      deposit: 'Deposit {{amount}}',
      balance: 'Balance {{amount}}',
      paid: 'All {{amount}}',
    },
    note: 'Note',
    notePlaceholder: {
      payment: 'Bank transfer, cash…',
      refund: 'Why you refunded it',
      forfeit: 'No-show, late cancellation…',
    },
    erasedClient: 'Deleted client',
    openRequest: 'Open booking',
    remove: 'Remove entry',
    removeHint: 'If it was recorded by mistake',
    removeTitle: 'Remove this entry?',
    removeMessage:
      'The balance and your totals will be as if this {{amount}} had never been recorded.',
    removed: 'Entry removed',
  },
  tabs: { outstanding: 'To collect', ledger: 'By month' },
  totals: {
    received: 'Received',
    refunded: 'Refunded',
    forfeited: 'Forfeited',
    receivedInMonth: 'Paid in {{month}}',
  },
  outstanding: {
    appointment: 'Booked for {{date}}',
    emptyTitle: 'No deposits to collect',
    emptyMessage:
      'Add a deposit to an offer or a booking, and it waits here until it’s paid.',
  },
  ledger: {
    emptyTitle: 'Nothing recorded in {{month}}',
    emptyMessage:
      'Payments, refunds and forfeits show here once you record them on a booking.',
  },
  settings: {
    title: 'Payment settings',
    instructions: 'How clients pay you',
    instructionsPlaceholder: 'Your bank details, or a payment link',
    instructionsHint:
      'Clients see this on their booking page and in deposit reminders.',
    term: 'Time to pay a deposit',
    notice:
      'Clients pay you directly. If a deposit is late we tell you, and nothing is cancelled unless you choose to.',
    saved: 'Payment settings saved',
    promptTitle: 'Add payment instructions',
    promptMessage: 'So clients know how to pay you',
  },
} as const;
