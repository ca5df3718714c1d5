import type { AttendanceAnswer } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '../ui';
import { statusLooks } from './statusLooks';

const CHOICES = [
  { value: 'yes', status: 'attending' },
  { value: 'undecided', status: 'undecided' },
  { value: 'no', status: 'absent' },
] as const;

interface AnswerButtonsProps {
  label: string;
  value: AttendanceAnswer | undefined;
  onChange: (answer: AttendanceAnswer) => unknown;
  /** A "yes" on the waiting list must not look like a place. */
  waiting?: boolean;
}

export function AnswerButtons({ waiting, ...choice }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation('attendance');
  const options = CHOICES.map(({ value, status }) =>
    waiting && value === 'yes'
      ? { value, label: t('waitingShort'), ...statusLooks.waiting }
      : { value, label: t(`status.${status}`), ...statusLooks[status] },
  );
  return <Segments {...choice} options={options} />;
}
