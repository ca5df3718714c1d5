import type { AttendanceAnswer } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Icon, ResponsiveRow, Text, Touchable } from '../ui';
import { statusLooks } from './statusLooks';

const CHOICES = [
  { answer: 'yes', status: 'attending' },
  { answer: 'undecided', status: 'undecided' },
  { answer: 'no', status: 'absent' },
] as const;

interface AnswerButtonsProps {
  label: string;
  value: AttendanceAnswer | undefined;
  onChange: (answer: AttendanceAnswer) => unknown;
  /** A "yes" on the waiting list must not look like a place. */
  waiting?: boolean;
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
  },
});

export function AnswerButtons(props: AnswerButtonsProps): ReactElement {
  const { label, value, onChange, waiting } = props;
  const { t } = useTranslation('attendance');
  const { colors } = useTheme();
  return (
    <ResponsiveRow role="radiogroup" aria-label={label} align="stretch">
      {CHOICES.map(({ answer, status }) => {
        const isSelected = answer === value;
        const isWaiting = waiting && answer === 'yes';
        const { tone, icon } = statusLooks[isWaiting ? 'waiting' : status];
        const colorStyle = isSelected
          ? { borderColor: colors[tone], backgroundColor: colors[tone] }
          : { borderColor: colors.outline };
        return (
          <Touchable
            key={answer}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(answer)}
            style={[styles.button, colorStyle]}
          >
            <Icon name={icon} size={20} tone={isSelected ? 'onSolid' : tone} />
            <Text
              variant="label"
              tone={isSelected ? 'onSolid' : 'text'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {t(isWaiting ? 'waitingShort' : `status.${status}`)}
            </Text>
          </Touchable>
        );
      })}
    </ResponsiveRow>
  );
}
