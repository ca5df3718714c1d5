export * from './bracketLayout';
export * from './courts';
export * from './createDraw';
export * from './draw';
export * from './drawChange';
export * from './drawScore';
export * from './placings';
export * from './standings';
