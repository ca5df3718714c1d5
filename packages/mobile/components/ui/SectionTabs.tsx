import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/tokens';
import { useFontScale } from '../../hooks/useFontScale';
import { Row } from './Layout';
import type { ChoiceProps, OptionValue } from './option';
import { CountBadge } from './Tag';
import { Text } from './Text';
import { useColorStyles } from './tokenStyles';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 48,
    paddingHorizontal: space.xs,
    borderBottomWidth: 2.5,
    borderColor: 'transparent',
  },
  equalWidth: { flexBasis: 0 },
});

export function SectionTabs<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const { border } = useColorStyles();
  const hasEqualWidths = useFontScale() <= 1;
  return (
    <Row role="tablist" aria-label={label} wrap={!hasEqualWidths} gap="none" align="stretch">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.tab, hasEqualWidths && styles.equalWidth, chosen && border.brand]}
          >
            <Text
              variant={options.length > 3 ? 'label' : 'strong'}
              tone={chosen ? 'brand' : 'secondary'}
              align="center"
            >
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} tone={option.tone ?? 'neutral'} />
          </Touchable>
        );
      })}
    </Row>
  );
}
