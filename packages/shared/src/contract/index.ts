import { accountEndpoints, accountErrors } from './accounts';
import { systemEndpoints, systemErrors } from './system';

export * from './accounts';
export * from './system';

/** Every endpoint of the API, by name. */
export const contract = {
  ...accountEndpoints,
  ...systemEndpoints,
};

/** Every error that the API can answer with, by code. */
export const errorCatalog = {
  ...accountErrors,
  ...systemErrors,
};
