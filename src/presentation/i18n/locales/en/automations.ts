export const automations = {
  title: 'Automations',
  subtitle: 'Sent on each client’s own channel',
  edit: 'Edit message',
  editNamed: 'Edit message: {{name}}',
  message: 'Message',
  reset: 'Reset to the original message',
  saved: '{{name}} saved',
  kind: {
    week: 'Week reminder',
    day: 'Day reminder',
    aftercare: 'Aftercare',
    followup: 'Six-week follow-up',
  },
  schedule: {
    week: '7 days before, at {{time}}',
    day: 'The day before, at {{time}}',
    aftercare: '2 hours after the appointment',
    followup: '42 days after, at {{time}}',
  },
  template: {
    hint: 'Tap to add a detail. It’s filled in for each client.',
    insert: 'Insert {{name}}',
    preview: 'Preview',
    previewUnavailable: 'The preview isn’t available right now.',
    unknown_one:
      '{{names}} can’t be filled in. Remove it, or use one of the details above.',
    unknown_other:
      '{{names}} can’t be filled in. Remove them, or use the details above.',
    placeholder: {
      client_name: 'Client name',
      date: 'Date',
      time: 'Time',
      artist_name: 'Your name',
    },
  },
  sends: {
    title: 'Automated messages',
    state: {
      pending: 'Pending',
      sent: 'Sent',
      skipped: 'Skipped',
      failed: 'Failed',
    },
    skipReason: {
      alreadyPast: 'Its time had already passed',
      automationDisabled: 'Turned off in Automations',
      appointmentCancelled: 'The appointment was cancelled',
      appointmentStarted: 'The appointment had already started',
      optedOut: 'The client opted out of messages',
      noContact: 'No way to reach the client',
      noShow: 'The client didn’t come',
      messagingDisabled: 'Booked without messages',
      notLastAppointment: 'Goes out after the last sitting',
      consultation: 'Not needed after a consultation',
    },
  },
} as const;
