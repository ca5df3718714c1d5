import type { ReactNode } from 'react';
import { useOfflineToast } from '../../hooks/useOfflineToast';
import { OfflineState } from './OfflineState';

export function OnlineOnly({ children }: { children: ReactNode }): ReactNode {
  return useOfflineToast() ? <OfflineState /> : children;
}
