export * from './api';
export * from './contract';
export * from './days';
export * from './japan';
export * from './scoring';
export * from './shuttle';
export * from './timer';
export * from './tournament';
