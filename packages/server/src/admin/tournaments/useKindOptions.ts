import { drawWords, playKindSchema } from '@hanekumi/shared';
import { useTexts, type Option } from '../ui';

export function useKindOptions(): Option[] {
  const { kinds } = useTexts(drawWords);
  return playKindSchema.options.map((value) => ({ value, label: kinds[value] }));
}
