export const contentStrings = {
  offlineTitle: 'You’re offline',
  unreachableTitle: 'We can’t reach Rambla',
  getUnavailableMessage: (cityName: string): string =>
    `Connect once to download ${cityName}. After that, the guide works without a signal.`,
  offline: 'Offline',
  refreshFailed: 'Couldn’t refresh',
  getLastUpdated: (day: string, time: string): string => `Last updated ${day} at ${time}`,
  today: 'today',
} as const;
