import type { ReactElement } from 'react';
import { FairnessReport } from '../../../../components/pairings/fairness/FairnessReport';
import { SessionLoader } from '../../../../components/pairings/SessionLoader';

export default function FairnessScreen(): ReactElement {
  return <SessionLoader>{({ session }) => <FairnessReport session={session} />}</SessionLoader>;
}
