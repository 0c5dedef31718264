export * from './tables/accounts';
export * from './tables/events';
export * from './tables/forwarding';
export * from './tables/libraries';
export * from './tables/servers';
export * from './tables/squads';
