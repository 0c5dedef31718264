export * from './alarm';
export * from './alarmDevice';
export * from './gameServer';
export * from './limits';
export * from './marker';
export * from './readiness';
export * from './squad';
export * from './text';
