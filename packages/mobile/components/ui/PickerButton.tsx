import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, useFieldBox, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PickerButtonProps extends FieldProps {
  shown: string | undefined;
  placeholder?: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  shown,
  placeholder,
  icon,
  onPress,
  ...field
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const box = useFieldBox(false, field.error);
  const text = shown ?? placeholder ?? t('choose');
  return (
    <Field {...field}>
      <Touchable aria-label={`${field.label}: ${text}`} onPress={onPress} style={box}>
        <Text tone={shown ? 'text' : 'faint'} numberOfLines={2} grow>
          {text}
        </Text>
        <Icon name={icon} />
      </Touchable>
    </Field>
  );
}
