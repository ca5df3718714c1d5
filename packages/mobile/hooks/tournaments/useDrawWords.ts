import { drawWords, type Language } from '@hanekumi/shared';
import { useFormat } from '../useFormat';

export function useDrawWords(): (typeof drawWords)[Language] {
  return drawWords[useFormat().language];
}
