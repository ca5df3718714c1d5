import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../../constants/palettes';
import { useFormat } from '../../hooks/useFormat';
import { Row, Stack, Text, Touchable } from '../ui';
import { EventDot, type DotKind } from './EventDot';

const DOTS_SHOWN = 3;

export interface DayMark {
  id: string;
  title: string;
  kind: DotKind;
}

interface DayCellProps {
  day: string;
  role: 'radio' | 'checkbox';
  ink?: ColorName;
  holiday?: string;
  isToday: boolean;
  selected: boolean;
  marks?: DayMark[];
  onPress: () => void;
}

const styles = StyleSheet.create({
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
  disc: { width: 36, height: 36 },
  dots: { height: 14, gap: 3 },
});

export function DayCell(props: DayCellProps): ReactElement {
  const { day, role, ink, holiday, isToday, selected, marks, onPress } = props;
  const format = useFormat();
  const label = [format.day(day), holiday, ...(marks ?? []).map(({ title }) => title)];
  const resting = isToday
    ? ({ ground: 'brandTint', ink: 'brand' } as const)
    : { ground: undefined, ink };
  const look = selected ? ({ ground: 'brand', ink: 'onSolid' } as const) : resting;
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <Stack
        align="center"
        justify="center"
        rounded="round"
        background={look.ground}
        style={styles.disc}
      >
        <Text
          variant={selected || isToday ? 'strong' : 'body'}
          tone={look.ink}
          digits
          maxFontSizeMultiplier={1.4}
        >
          {Number(day.slice(8))}
        </Text>
      </Stack>
      {marks && (
        <Row style={styles.dots}>
          {marks.slice(0, DOTS_SHOWN).map(({ id, kind }) => (
            <EventDot key={id} kind={kind} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}
