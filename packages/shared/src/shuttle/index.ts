export * from './shuttleSpeed';
