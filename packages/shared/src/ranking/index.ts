export * from './closestRanking';
export * from './seniorDivision';
export * from './seniorRanking';
