export * from './japan';
export * from './scoring';
export * from './tournament';
