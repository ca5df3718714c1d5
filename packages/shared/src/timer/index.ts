export * from './timerClock';
export * from './timerPlan';
