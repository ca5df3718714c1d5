export * from './matchLog';
export * from './replayMatch';
export * from './scoreChecks';
export * from './scoringRule';
export * from './umpireCall';
