export * from './appLinks';
export * from './joinLinks';
export * from './webLinks';
