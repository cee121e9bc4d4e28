export * from './colors';
export * from './metrics';
export * from './typography';
export * from './mapColors';
export * from './stampInks';
export * from './skyline';
