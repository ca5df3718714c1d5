import { attendanceStatus, type ClubEvent } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '../../constants/tokens';
import { useTheme } from '../../hooks/useTheme';
import { Row, Text } from '../ui';

const DOT_KINDS = ['attending', 'group', 'personal'] as const;
export type DotKind = (typeof DOT_KINDS)[number];

export function dotKind({ groupId, myAnswer, cancelled }: ClubEvent): DotKind {
  if (!groupId) return 'personal';
  return !cancelled && attendanceStatus(myAnswer) === 'attending' ? 'attending' : 'group';
}

/** A disc, a ring or a square, so that the kinds differ by more than colour. */
export function EventDot({ kind }: { kind: DotKind }): ReactElement {
  const color = useTheme().colors[kind === 'personal' ? 'note' : 'brand'];
  return (
    <View
      style={[
        { width: 8, height: 8, borderWidth: 1.5, borderColor: color },
        kind !== 'group' && { backgroundColor: color },
        kind !== 'personal' && { borderRadius: radius.round },
      ]}
    />
  );
}

export function DotLegend(): ReactElement {
  const { t } = useTranslation('calendar');
  return (
    <Row aria-hidden gap="lg" padding="sm" justify="center" wrap style={{ rowGap: 0 }}>
      {DOT_KINDS.map((kind) => (
        <Row key={kind} gap="xs">
          <EventDot kind={kind} />
          <Text variant="caption" tone="secondary">
            {t(`legend.${kind}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
