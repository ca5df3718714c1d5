export * from './blocks';
export * from './buttons';
export * from './fields';
export { Form, Hidden } from './Form';
export * from './navigation';
export * from './Page';
export * from './Table';
export { useTexts, useViewer } from './viewer';
