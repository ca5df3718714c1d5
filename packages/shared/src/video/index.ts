export * from './limits';
export * from './spans';
