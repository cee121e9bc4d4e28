export const locationStrings = {
  /** App Review refuses a label that answers the system's prompt in advance, such as "Allow". */
  continue: 'Continue',
  openSettings: 'Open settings',
  tryAgain: 'Try again',
  weakSignal: 'Your location signal is weak. Step into the open and give it a moment.',

  /** What the location is for, in the words of the screen that asks. */
  purposes: {
    distances: { title: 'See what’s near you', benefit: 'see how far away places are' },
    offers: { title: 'Nearest offers first', benefit: 'sort offers by distance' },
    map: { title: 'Find yourself on the map', benefit: 'see where you are' },
    directions: { title: 'Where are you starting from?', benefit: 'get a walking route' },
    trail: { title: 'Check in as you walk', benefit: 'tick off stops as you reach them' },
    hunt: { title: 'The compass needs to find you', benefit: 'follow the compass to each clue' },
  },
  getRequestMessage: (benefit: string): string =>
    `Share your location to ${benefit}. It never leaves your phone.`,
  deniedTitle: 'Location is off for Rambla',
  getDeniedMessage: (benefit: string): string => `Allow it in Settings to ${benefit}.`,
  servicesOffTitle: 'Your phone’s location is off',
  getServicesOffMessage: (benefit: string): string =>
    `Switch on location services in Settings to ${benefit}.`,
  approximateTitle: 'Your location is approximate',
  getApproximateMessage: (benefit: string): string =>
    `Switch on precise location in Settings to ${benefit}.`,
  searchingTitle: 'Finding you…',
  searchingMessage: 'This is quicker outdoors.',
  failedTitle: 'We can’t find you yet',
  failedMessage: 'Step outside and try again.',
  getOutsideCityTitle: (cityName: string): string => `You’re a long way from ${cityName}`,
  getOutsideCityMessage: (benefit: string): string => `Once you arrive, you can ${benefit}.`,
  manualCheckIn: 'You can still mark stops yourself.',

  settings: {
    title: 'Location',
    benefit: 'see distances, get directions and play hunts',
    readyTitle: 'Location is on',
    getReadyMessage: (accuracy: string | undefined): string =>
      accuracy ? `We can place you to within about ${accuracy}.` : 'You’re all set.',
    permission: 'Rambla’s access',
    permissionValues: { undetermined: 'Not asked', granted: 'Allowed', denied: 'Off' },
    services: 'Location services',
    precise: 'Precise location',
    on: 'On',
    off: 'Off',
    privacyHeading: 'How we use it',
    deviceTitle: 'It stays on your phone',
    deviceMessage: 'Distances, routes and check-ins are all worked out on this device.',
    foregroundTitle: 'Only while you’re looking',
    foregroundMessage: 'Rambla stops using your location when you leave the app.',
    optionalTitle: 'It’s your choice',
    optionalMessage: 'Everything but hunts and walking routes works without it.',
  },
} as const;
