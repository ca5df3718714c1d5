import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { fixedColors } from '../../constants/palettes';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { RowContent, rowStyles, type RowContentProps } from './ListRow';
import { Touchable } from './Touchable';

interface ChoiceRowProps extends RowContentProps {
  checked: boolean;
  onChange: (checked: boolean) => unknown;
  disabled?: boolean;
  /** Drops the side padding, for a row among fields rather than in a list. */
  flush?: boolean;
}

const noSidePadding = { paddingHorizontal: 0 };

/** react-native-web applies `thumbColor` only while the switch is off. */
const THUMB_COLORS = { thumbColor: fixedColors.white, activeThumbColor: fixedColors.white };

const marks = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

function MarkedRow({
  role,
  checked,
  onChange,
  disabled,
  flush,
  ...content
}: ChoiceRowProps & { role: keyof typeof marks }): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(role === 'radio' || !checked)}
      style={[rowStyles.row, flush && noSidePadding]}
    >
      <RowContent {...content} />
      <Icon
        name={marks[role][checked ? 'on' : 'off']}
        size={26}
        tone={checked ? 'brand' : 'outline'}
      />
    </Touchable>
  );
}

export function CheckboxRow(props: ChoiceRowProps): ReactElement {
  return <MarkedRow {...props} role="checkbox" />;
}

export function RadioRow(props: ChoiceRowProps): ReactElement {
  return <MarkedRow {...props} role="radio" />;
}

export function SwitchRow({
  checked,
  onChange,
  disabled,
  flush,
  ...content
}: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[rowStyles.row, flush && noSidePadding]}>
      <RowContent {...content} />
      <Switch
        aria-label={content.title}
        value={checked}
        onValueChange={(next) => void onChange(next)}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.brand }}
        {...THUMB_COLORS}
      />
    </View>
  );
}
