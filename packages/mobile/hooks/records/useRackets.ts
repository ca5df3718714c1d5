import { withRestrings, type StrungRacket } from '@hanekumi/shared';
import { useMemo } from 'react';
import { useRecords } from './useRecords';

export function useRackets(): StrungRacket[] {
  const rackets = useRecords('racket');
  const restrings = useRecords('restring');
  return useMemo(() => withRestrings(rackets, restrings), [rackets, restrings]);
}
