import { memo, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { space, typography } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface InputProps extends Omit<TextInputProps, 'onChange' | 'onChangeText'> {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (text: string) => void;
}

interface TextFieldProps extends InputProps, FieldProps {
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  unit: { flexShrink: 0 },
});

/** Themed text entry with no frame of its own. */
export function BareInput({ onChange, style, ...rest }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.faint}
      cursorColor={colors.brand}
      keyboardAppearance={scheme}
      {...rest}
      onChangeText={onChange}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

export const TextField = memo(function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, optional, hint, error, grow, prefix, suffix, trailing, ...input } =
    props;
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(focused, error);
  const unit = (text?: string): ReactNode =>
    text ? (
      <Text tone="secondary" style={styles.unit}>
        {text}
      </Text>
    ) : null;

  return (
    <Field {...{ label, hideLabel, optional, hint, error, grow }}>
      <View style={box}>
        {unit(prefix)}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          {...input}
          style={[input.multiline && styles.multiline, input.style]}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {unit(suffix)}
        {trailing}
      </View>
    </Field>
  );
});

export function SearchField({ label, ...input }: InputProps & { label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row background="neutralTint" rounded="round" style={{ paddingLeft: space.lg }}>
      <Icon name="magnify" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
      />
      {input.value !== '' && (
        <IconButton icon="close" label={t('clear')} onPress={() => input.onChange('')} />
      )}
    </Row>
  );
}
