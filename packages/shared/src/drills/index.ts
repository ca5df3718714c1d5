export * from './drillFields';
