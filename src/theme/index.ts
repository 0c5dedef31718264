export * from './colors';
export * from './layout';
export * from './themes';
export * from './tones';
export * from './typography';
