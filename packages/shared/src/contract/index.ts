import { accountEndpoints, accountErrors } from './accounts';
import { groupEndpoints, groupErrors } from './groups';
import { systemEndpoints, systemErrors } from './system';
import { weatherEndpoints } from './weather';

export * from './accounts';
export * from './groups';
export * from './system';
export * from './weather';

/** Every endpoint of the API, by name. */
export const contract = {
  ...accountEndpoints,
  ...groupEndpoints,
  ...systemEndpoints,
  ...weatherEndpoints,
};

/** Every error that the API can answer with, by code. */
export const errorCatalog = {
  ...accountErrors,
  ...groupErrors,
  ...systemErrors,
};
