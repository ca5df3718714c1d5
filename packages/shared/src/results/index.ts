export * from './participation';
export * from './placement';
export * from './splitPlayers';
