export { calls } from './calls';
export { court } from './court';
export { faults } from './faults';
export { lets } from './lets';
export { roles } from './roles';
export { scoring } from './scoring';
export { service } from './service';
