export * from './japan';
export * from './scoring';
