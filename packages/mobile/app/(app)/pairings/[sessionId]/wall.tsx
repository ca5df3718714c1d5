import type { ReactElement } from 'react';
import { SessionLoader } from '../../../../components/pairings/SessionLoader';
import { WallView } from '../../../../components/pairings/wall/WallView';

export default function WallScreen(): ReactElement {
  return <SessionLoader>{(loaded) => <WallView loaded={loaded} />}</SessionLoader>;
}
