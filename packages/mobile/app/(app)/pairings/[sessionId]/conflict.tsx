import type { ReactElement } from 'react';
import { ConflictResolver } from '../../../../components/pairings/conflict/ConflictResolver';
import { SessionLoader } from '../../../../components/pairings/SessionLoader';

export default function ConflictScreen(): ReactElement {
  return <SessionLoader>{(loaded) => <ConflictResolver loaded={loaded} />}</SessionLoader>;
}
