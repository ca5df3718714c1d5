export * from './drillFields';
export * from './practiceMenu';
