export * from './participation';
export * from './placement';
export * from './players';
export * from './splitPlayers';
