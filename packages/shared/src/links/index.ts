export * from './appLinks';
export * from './joinLinks';
