import type { FieldProps } from './Field';

export interface MomentProps extends FieldProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`; empty when nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  min?: string;
  max?: string;
}
