export const account = {
  signIn: 'Sign in',
  chooseDisplayName: 'Choose a display name',
  sessionExpired: 'You’ve been signed out. Sign in again to carry on.',
  offlineTitle: 'You’re offline',
  unreachableTitle: 'Can’t reach Dropline',
  errors: {
    unreachable: 'Couldn’t connect. Check your connection and try again.',
    timeout: 'The server took too long to answer. Try again.',
    invalid_response: 'Dropline isn’t available right now. Try again in a moment.',
    unauthorized: 'Sign in again to carry on.',
    unexpected: 'Something went wrong. Try again.',
  },
} as const;
