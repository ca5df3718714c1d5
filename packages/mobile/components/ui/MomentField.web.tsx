import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { typography } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Field, useFieldBox } from './Field';
import type { MomentProps } from './momentProps';

export function MomentField({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: MomentProps): ReactElement {
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useFieldBox(focused, field.error);
  return (
    <Field {...field}>
      <View style={box}>
        <input
          type={mode}
          aria-label={field.label}
          aria-invalid={Boolean(field.error)}
          value={value}
          min={min}
          max={max}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            width: '100%',
            minWidth: 0,
            height: 48,
            padding: 0,
            border: 0,
            outline: 0,
            background: 'none',
            color: colors.text,
            colorScheme: scheme,
            font: `${typography.body.fontSize}px -apple-system, "Segoe UI", Roboto, Arial, sans-serif`,
          }}
        />
      </View>
    </Field>
  );
}
