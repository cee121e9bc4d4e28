export * from './cityTime';
export * from './statusDescription';
export * from './venueStatus';
export * from './weeklyHours';
