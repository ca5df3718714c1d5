export * from './japan';
