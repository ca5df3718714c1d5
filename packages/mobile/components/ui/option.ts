import type { Tone } from '../../constants/palettes';
import type { IconName } from './Icon';

export type OptionValue = string | number | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  icon?: IconName;
  tone?: Tone;
  /** A second line, in a `Select`. */
  description?: string;
  /** A bubble, in `SectionTabs`. */
  count?: number;
}

/** What every control that picks one of several options takes. */
export interface ChoiceProps<Value extends OptionValue> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => unknown;
}
