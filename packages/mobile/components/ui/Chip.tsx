import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import type { Action } from './Button';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { Row } from './Layout';
import type { ChoiceProps, OptionValue } from './option';
import { Text } from './Text';
import { useColorStyles } from './tokenStyles';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  /** Given, the chip is a toggle; left out, it is a button. */
  selected?: boolean;
  tone?: Tone;
  role?: 'button' | 'checkbox' | 'radio';
  disabled?: boolean;
}

/** A phone's width shows at most this many chips of a scrolling group. */
const INITIAL_CHIP_COUNT = 6;

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  chip: { minHeight: 36, paddingHorizontal: space.md, borderWidth: 1 },
  group: { rowGap: 0 },
  scroller: { flexGrow: 0, flexShrink: 0 },
});

export function Chip({ label, icon, selected, tone = 'brand', ...rest }: ChipProps): ReactElement {
  const colorStyles = useColorStyles();
  const ink = selected ? 'onSolid' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      {...rest}
      style={styles.target}
    >
      <Row
        gap="xs"
        justify="center"
        rounded="round"
        background={selected ? tone : 'card'}
        style={[styles.chip, colorStyles.border[selected ? tone : 'line']]}
      >
        {icon && <Icon name={icon} size={18} tone={ink} />}
        <Text variant="label" tone={ink} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
  scroll = false,
}: ChoiceProps<Value> & { scroll?: boolean }): ReactElement {
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={!scroll} style={styles.group}>
      {options.map((option, index) => (
        <Deferred key={String(option.value)} when={scroll && index >= INITIAL_CHIP_COUNT}>
          <Chip
            role="radio"
            label={option.label}
            icon={option.icon}
            tone={option.tone}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        </Deferred>
      ))}
    </Row>
  );
  if (!scroll) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {chips}
    </ScrollView>
  );
}
