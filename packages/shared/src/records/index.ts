export * from './costs';
export * from './matchRecords';
export * from './recordFields';
export * from './recordOrder';
export * from './strings';
