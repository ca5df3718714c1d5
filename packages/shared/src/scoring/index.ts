export * from './scoreChecks';
export * from './scoringRule';
