import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space } from '../../constants/tokens';
import { useFontScale } from '../../hooks/useFontScale';
import { Icon } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps, OptionValue } from './option';
import { Text } from './Text';
import { useColorStyles } from './tokenStyles';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  track: { padding: 2 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  equalWidth: { flexBasis: 0 },
});

/** Two to four choices side by side. An option with a tone is filled with it when chosen. */
export function Segments<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChoiceProps<Value> & { disabled?: boolean }): ReactElement {
  const { background, border } = useColorStyles();
  // A quarter of a narrow phone, or a third at an enlarged font scale, would break a long word.
  const hasEqualWidths = useFontScale() <= 1 && options.length <= 3;
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      wrap={!hasEqualWidths}
      gap="none"
      align="stretch"
      background="neutralTint"
      rounded="card"
      style={styles.track}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const chosenInk = option.tone ? 'onSolid' : 'text';
        const ink = chosen ? chosenInk : 'secondary';
        const thumb = [background[option.tone ?? 'card'], border[option.tone ?? 'outline']];
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalWidth, chosen && thumb]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={ink} />}
            <Text variant="label" tone={ink} align="center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
