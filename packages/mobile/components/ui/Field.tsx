import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewStyle } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Row, Stack } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hideLabel, optional, hint, error, grow, children } = props;
  const { t } = useTranslation();
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && (
        <Row>
          <Text variant="label" tone="secondary">
            {label}
          </Text>
          {optional && (
            <Text variant="caption" tone="faint">
              {t('optional')}
            </Text>
          )}
        </Row>
      )}
      {children}
      {error ? (
        <Text variant="small" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="small" tone="faint">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The filled, underlined box that every kind of input sits in. */
export function useFieldBox(focused: boolean, error?: string): ViewStyle {
  const { colors } = useTheme();
  const resting = focused ? colors.brand : colors.outline;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md,
    backgroundColor: colors.neutralTint,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    borderBottomWidth: 2,
    borderBottomColor: error ? colors.danger : resting,
  };
}
