export const requests = {
  size: '{{size}} cm',
  flash: 'Flash',
  firstTattoo: 'First tattoo',
  shortlisted: 'Shortlisted',
  photoFailed: 'This photo didn’t load',
  actions: {
    withdrawOffer: 'Withdraw offer',
  },
  answers: { unanswered: 'Not answered' },
  withdrawal: {
    title: 'Withdraw this offer?',
    message: 'Its link will stop working. Your client won’t get a message.',
    keep: 'Keep offer',
    done: 'Offer withdrawn',
  },
  clientMessage: {
    toggle: 'Send a message',
    toggleOn: 'Edit it below if you like.',
    toggleOff: 'Nothing will be sent.',
    label: 'Message',
    required: 'Write a message, or turn the message off.',
    useSavedReply: 'Use a saved reply',
  },
} as const;
