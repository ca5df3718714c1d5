import { liveMatchLabel, outcomeLabel } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../../constants/tokens';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../../hooks/useFormat';
import { Card, Divider, Row, Tag, Text } from '../../ui';
import type { LiveMatchProps } from './liveProps';
import { SideRow } from './SideRow';

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  header: { minHeight: 38, paddingHorizontal: space.md, paddingVertical: space.xs },
});

export function MatchCard({
  showDivision,
  ...props
}: LiveMatchProps & { showDivision?: boolean }): ReactElement {
  const { division, match } = props;
  const { language } = useFormat();
  const words = useDrawWords();
  const matchLabel = liveMatchLabel(match, language);
  const outcome = outcomeLabel(match, language);
  return (
    <Card accessible gap="none" padding="none" style={styles.card}>
      <Row style={styles.header}>
        <Text variant="small" tone="secondary" grow>
          {showDivision ? `${division.name} · ${matchLabel}` : matchLabel}
        </Text>
        {match.status === 'playing' && <Tag label={words.court(match.court)} tone="caution" />}
        {outcome !== '' && <Tag label={outcome} />}
      </Row>
      <Divider />
      <SideRow {...props} sideIndex={0} />
      <Divider />
      <SideRow {...props} sideIndex={1} />
    </Card>
  );
}
