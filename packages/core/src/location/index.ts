export * from './arrival';
export * from './compass';
export * from './vicinity';
