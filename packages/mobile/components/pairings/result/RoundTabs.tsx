import type { PairingNight } from '@hanekumi/shared';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET } from '../../../constants/tokens';
import { useMeasuredSize } from '../../../hooks/useMeasuredSize';
import { useTheme } from '../../../hooks/useTheme';
import { Icon, Row, Text, Touchable } from '../../ui';

interface RoundTabsProps {
  night: PairingNight;
  selectedIndex: number;
  onSelect: (roundIndex: number) => void;
}

const TAB_STRIDE = TOUCH_TARGET + space.xs;

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
  },
});

export function RoundTabs({ night, selectedIndex, onSelect }: RoundTabsProps): ReactElement {
  const { t } = useTranslation('pairings');
  const { colors } = useTheme();
  const { width, onLayout } = useMeasuredSize();
  const scrollRef = useRef<ScrollView>(null);

  useEffect(() => {
    const tabCentre = space.lg + selectedIndex * TAB_STRIDE + TOUCH_TARGET / 2;
    if (width > 0) scrollRef.current?.scrollTo({ x: Math.max(0, tabCentre - width / 2) });
  }, [selectedIndex, width]);

  function renderTab(roundIndex: number): ReactElement {
    const isSelected = roundIndex === selectedIndex;
    const isPlayed = roundIndex < night.playedRounds;
    const backgroundColor = colors[isSelected ? 'brand' : 'inset'];
    const borderColor = roundIndex === night.playedRounds ? colors.brand : backgroundColor;
    const tone = isSelected ? 'onSolid' : 'secondary';
    return (
      <Touchable
        key={roundIndex}
        role="tab"
        aria-selected={isSelected}
        aria-label={t(isPlayed ? 'roundPlayed' : 'round', { round: roundIndex + 1 })}
        onPress={() => onSelect(roundIndex)}
        style={[styles.tab, { backgroundColor, borderColor }]}
      >
        <Text variant="numeral" size={isPlayed ? 14 : 18} tone={tone}>
          {roundIndex + 1}
        </Text>
        {isPlayed && <Icon name="check" size={14} tone={tone} />}
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={onLayout}
    >
      <Row role="tablist" aria-label={t('rounds')} gap="xs" style={styles.tabs}>
        {night.result.map((_, roundIndex) => renderTab(roundIndex))}
      </Row>
    </ScrollView>
  );
}
