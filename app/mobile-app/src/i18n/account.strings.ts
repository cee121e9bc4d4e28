import { MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '@rambla/core';

const formatChangeCount = (count: number): string =>
  count === 1 ? '1 change' : `${count} changes`;

export const requestErrorStrings = {
  unreachable: 'We can’t reach Rambla. Check your connection and try again.',
} as const;

export const meStrings = {
  title: 'Me',
  getSubtitle: (cityName: string): string => `Your ${cityName}`,
  guest: {
    title: 'Take your places with you',
    message: 'Sign in to keep your favourites, plans and stamps on every phone.',
    expiredTitle: 'You’ve been signed out',
    expiredMessage: 'Sign in again to get your places back. We’ll send any changes you made here.',
    signIn: 'Sign in',
  },
  getMemberSince: (month: string): string => `Exploring since ${month}`,
  loadFailed: {
    title: 'We couldn’t open your saved places',
    message: 'Try again. If it keeps happening, “Delete my data” gives you a fresh start.',
  },
  favourites: 'Favourites',
  itineraries: 'Itineraries',
  settings: 'Settings',
  location: 'Location settings',
  about: 'About Rambla',
  exportData: 'Export my data',
  exportHint: 'A file with everything you have saved',
  deleteData: 'Delete my data',
  signOut: 'Sign out',
  signedOut: 'You’re signed out.',
  signOutWarning: {
    title: 'Sign out before syncing?',
    getMessage: (count: number): string =>
      `Your account is still missing ${formatChangeCount(count)} from this phone. ` +
      'We’ll keep your work here, out of sight, and send it when you next sign in on this phone.',
    confirm: 'Sign out anyway',
    cancel: 'Stay signed in',
  },
} as const;

export const syncStrings = {
  synced: 'Everything is synced',
  syncing: 'Syncing…',
  getWaiting: (count: number): string => `${formatChangeCount(count)} waiting to sync`,
  offline: 'You’re offline',
  offlineHint: 'We’ll sync when you’re back online',
  failed: 'We couldn’t sync just now',
  failedHint: 'We’ll keep trying',
  getRejected: (count: number): string => `${formatChangeCount(count)} not synced`,
  syncNow: 'Sync now',
  review: {
    open: 'Tap to see what you can do',
    title: 'Not saved to your account',
    message:
      'Your account couldn’t take these changes, most likely because it’s full. ' +
      'Remove something you no longer need and try again, or discard them.',
    favourite: 'Favourite',
    progress: 'Trail and hunt progress',
    getMoreChanges: (count: number): string => `and ${count} more`,
    retry: 'Try again',
    getDiscard: (count: number): string => `Discard ${formatChangeCount(count)}`,
  },
} as const;

export const favouriteStrings = {
  title: 'Favourites',
  toggle: 'Favourite',
  getRemoveLabel: (name: string) => `Remove ${name} from favourites`,
  added: 'Saved to favourites',
  removed: 'Removed from favourites',
  getSummary: (count: number, openCount: number) =>
    `${count === 1 ? '1 place' : `${count} places`} · ${openCount} open now`,
  empty: {
    title: 'No favourites yet',
    message: 'Tap the heart on any place to keep it here.',
    action: 'Explore places',
  },
} as const;

export const signInStrings = {
  headings: {
    signIn: { title: 'Sign in', subtitle: 'Keep your places' },
    createAccount: { title: 'Create an account', subtitle: 'It takes a minute' },
    resetPassword: { title: 'Forgot your password?', subtitle: 'Let’s set a new one' },
  },
  methods: { link: 'E-mail link', password: 'Password' },
  email: 'E-mail address',
  emailHints: {
    signIn: 'We’ll send a link and a code. No password needed.',
    createAccount: 'We’ll send a code to check that it’s yours.',
    resetPassword: 'We’ll send a code to check that it’s you.',
  },
  password: 'Password',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  sendLink: 'E-mail me a link',
  sendCode: 'E-mail me a code',
  forgotPassword: 'Forgot your password?',
  newHere: 'New to Rambla?',
  createAccount: 'Create an account',
  backToSignIn: 'Back to sign in',
  mergeNote: 'What you have saved on this phone joins your account.',
  checkEmail: 'Check your inbox',
  codeSent: 'Tap the link or type the code that we sent to',
  code: `${SIGN_IN_CODE_LENGTH}-digit code`,
  displayName: 'Your name (optional)',
  newPassword: 'Choose a password',
  newPasswordHint: `At least ${MIN_PASSWORD_LENGTH} characters.`,
  submit: { signIn: 'Sign in', createAccount: 'Create account', resetPassword: 'Save and sign in' },
  resend: 'Send a new code',
  getResendDelay: (seconds: number): string => `Send a new code in\u00a0${seconds}\u00a0s`,
  resent: 'A new code is on its way.',
  startAgain: 'Sign in another way',
  getSignedInAs: (email: string): string => `Signed in as ${email}`,
  signedIn: 'You’re signed in',
  invalidLink: {
    title: 'That link isn’t complete',
    message: 'Ask for a new one below.',
  },
  confirmLink: {
    getTitle: (email: string): string => `Sign in as ${email}?`,
    message:
      'That link isn’t one this phone just asked for. Only continue if the address is yours: ' +
      'what you have saved here will join that account.',
    getSwitchMessage: (email: string): string =>
      `You’ll be signed out of ${email}. Only continue if the new address is yours.`,
    getUnsentChanges: (count: number): string =>
      `Your current account is still missing ${formatChangeCount(count)}. ` +
      'We’ll keep your work here until you sign back in to it.',
    confirm: 'Yes, sign in',
    cancel: 'Not me',
  },
} as const;

export const deleteDataStrings = {
  title: 'Delete my data',
  heading: 'This can’t be undone',
  getAccountMessage: (email: string): string =>
    `We’ll delete the account ${email} and everything in it, on this phone and on our server.`,
  guestMessage:
    'We’ll clear everything saved on this phone, including unsent changes from an account ' +
    'that signed out here. To delete an account, sign in first.',
  favourites: 'Favourites',
  itineraries: 'Itineraries',
  progress: 'Trails and hunts started',
  exportFirst: 'Export a copy first',
  confirmationWord: 'DELETE',
  confirmationLabel: 'Type DELETE to confirm',
  confirmationError: 'Type DELETE in capital letters.',
  submitAccount: 'Delete my account',
  submitGuest: 'Delete from this phone',
  deleted: 'Your data has been deleted.',
  errors: {
    offline: 'You’re offline, so nothing has been deleted yet. Try again when you’re connected.',
    unconfirmed:
      'We couldn’t confirm the deletion, so nothing has been deleted from this phone yet. Try again.',
    signedOut:
      'You were signed out before we could confirm the deletion. If your account still exists, sign in and try again.',
    storage: 'We couldn’t clear this phone. Try again.',
  },
} as const;

export const aboutStrings = {
  title: 'About',
  getVersion: (version: string): string => `Version ${version}`,
  privacy: 'Privacy',
  positionTitle: 'Your position stays on your phone',
  positionMessage: 'Distances, routes and check-ins are all worked out right here.',
  privacyPolicy: 'Privacy policy',
  credits: 'Credits',
  openStreetMap: {
    title: 'Map, places and routes',
    subtitle: '© OpenStreetMap contributors\nOpen Database Licence (ODbL)',
  },
  fluentEmoji: { title: 'Fluent Emoji artwork', subtitle: '© Microsoft\nMIT Licence' },
  quicksand: {
    title: 'Quicksand typeface',
    subtitle: '© The Quicksand Project Authors\nSIL Open Font Licence (OFL)',
  },
  materialIcons: { title: 'Material Icons', subtitle: '© Google\nApache Licence 2.0' },
} as const;

export const pushStrings = { dismiss: 'Dismiss message' } as const;
