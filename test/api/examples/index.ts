import { accountExamples } from './accounts';
import { groupExamples } from './groups';
import { systemExamples } from './system';

/** For each endpoint, a function that makes a valid request in the two-club world. */
export const examples = {
  ...accountExamples,
  ...groupExamples,
  ...systemExamples,
};
