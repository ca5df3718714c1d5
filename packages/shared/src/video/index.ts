export * from './limits';
export * from './pieces';
export * from './spans';
