export const auth = {
  verification: {
    title: 'Verify your email',
    reason: 'So that new requests can reach you',
  },
} as const;
