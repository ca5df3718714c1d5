export * from './seniorDivision';
export * from './seniorRanking';
