import { grantOperator } from '@hanekumi/server/src/modules/operators/operators.service';
import { SAMPLE_LOGINS } from '../people';
import type { SampleLoader } from '../sampleClub';

export const operatorSample: SampleLoader = ({ dependencies: { db } }) =>
  grantOperator(db, SAMPLE_LOGINS.operator);
