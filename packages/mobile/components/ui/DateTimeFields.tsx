import type { ReactElement } from 'react';
import { MomentField } from './MomentField';
import type { MomentProps } from './momentProps';

export function DateField(props: Omit<MomentProps, 'mode'>): ReactElement {
  return <MomentField {...props} mode="date" />;
}

export function TimeField(props: Omit<MomentProps, 'mode' | 'min' | 'max'>): ReactElement {
  return <MomentField {...props} mode="time" />;
}
