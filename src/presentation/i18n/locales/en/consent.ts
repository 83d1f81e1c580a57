export const consent = {
  title: 'Consent form',
  toggle: 'Ask clients to sign',
  enabledHint: 'The link goes out with the day reminder',
  disabledHint: 'Off. Clients aren’t asked to sign.',
  enabled: 'Consent form turned on',
  disabled: 'Consent form turned off',
  content: 'Text and health questions',
  disclaimer:
    'Our wording is a starting point, not legal advice. Check what the law asks of you where you work.',
  editor: {
    title: 'Edit consent form',
    alwaysAsked: 'Name, date of birth and signature are always asked',
    text: 'What clients agree to',
    editText: 'Edit text',
    textTitle: 'Consent text',
    textChanged: 'Text changed',
    questions: 'Health questions',
    saved: 'Form saved. Signed records keep their wording.',
  },
  preview: {
    lead: 'It takes about two minutes.',
    textHeading: 'Please read, then sign',
    name: 'Full name',
    signature: 'Draw your signature',
  },
  records: {
    title: 'Signed records',
    emptyTitle: 'Nothing signed yet',
    emptyEnabledMessage:
      'Clients sign on their booking page before each sitting. Their records will be here.',
    emptyDisabledMessage:
      'Turn the form on, and clients can sign on their own phone before they arrive.',
  },
  record: {
    title: 'Consent record',
    signedAt: 'Signed {{time}}',
    underage: 'Under 18',
    underageMessage:
      'By this date of birth, they were under 18 on the day they signed.',
    affirmedQuestions: 'Answered yes',
    dateOfBirth: 'Date of birth',
    idChecked: 'ID checked',
    idCheckedHint: 'Their photo ID matches this name and date',
    idUnchecked: 'Check ID',
    erasure: 'Will be erased on {{date}}',
    erasureMessage:
      'The client deleted their data. Print this record before then if you need to keep it.',
    openBooking: 'Open booking',
    answers: 'Health answers',
    text: 'What they agreed to · version {{version}}',
    signature: 'Signature',
    drawnSignature: 'Signature of {{name}}',
    typedSignature: 'Signed by typing their name',
    print: 'Print record',
  },
} as const;
