import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { useColorStyles } from './tokenStyles';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  optional?: boolean;
  hint?: string;
  error?: string;
  grow?: boolean;
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 50,
    paddingHorizontal: space.md,
    borderTopLeftRadius: radius.field,
    borderTopRightRadius: radius.field,
    borderBottomWidth: 2,
  },
});

function OptionalLabel({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {children}
      <Text variant="caption" tone="faint">
        {t('optional')}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error or hint below. */
export function Field(props: FieldProps & { children: ReactNode }): ReactElement {
  const { label, hideLabel, optional, hint, error, grow, children } = props;
  const labelText = (
    <Text variant="label" tone="secondary">
      {label}
    </Text>
  );
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && (optional ? <OptionalLabel>{labelText}</OptionalLabel> : labelText)}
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
export function useFieldBox(focused: boolean, error?: string): StyleProp<ViewStyle> {
  const { background, border } = useColorStyles();
  const validBorder = focused ? border.brand : border.outline;
  return [styles.box, background.neutralTint, error ? border.danger : validBorder];
}
