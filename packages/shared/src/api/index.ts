export * from './ApiError';
export * from './client';
export * from './endpoint';
export * from './fields';
