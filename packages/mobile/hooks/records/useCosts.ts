import { withRestringCosts, type RecordOf } from '@hanekumi/shared';
import { useMemo } from 'react';
import { useRecords } from './useRecords';

/** All costs, including those of restrings, newest first. */
export function useCosts(): RecordOf<'cost'>[] {
  const costs = useRecords('cost');
  const restrings = useRecords('restring');
  return useMemo(() => withRestringCosts(costs, restrings), [costs, restrings]);
}
