import { memo, type ReactElement } from 'react';
import { MomentField } from './MomentField';
import type { MomentProps } from './momentProps';

type DateFieldProps = Omit<MomentProps, 'mode'>;
type TimeFieldProps = Omit<DateFieldProps, 'min' | 'max'>;

export const DateField = memo(function DateField(props: DateFieldProps): ReactElement {
  return <MomentField {...props} mode="date" />;
});

export const TimeField = memo(function TimeField(props: TimeFieldProps): ReactElement {
  return <MomentField {...props} mode="time" />;
});
