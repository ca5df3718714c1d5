export * from './answerRules';
export * from './attendanceSheet';
