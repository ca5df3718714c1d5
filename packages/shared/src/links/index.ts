export * from './joinLinks';
