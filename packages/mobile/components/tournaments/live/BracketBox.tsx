import { getBracketBoxLabel, outcomeLabel } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { space } from '../../../constants/tokens';
import { useDrawWords } from '../../../hooks/tournaments/useDrawWords';
import { useFormat } from '../../../hooks/useFormat';
import { Card, Divider, Row, Text } from '../../ui';
import type { LiveMatchProps } from './liveProps';
import { SideRow } from './SideRow';

interface BracketBoxProps extends LiveMatchProps {
  frame: Pick<ViewStyle, 'left' | 'top' | 'width' | 'height'>;
  onPress: () => void;
}

const styles = StyleSheet.create({
  box: { position: 'absolute', overflow: 'hidden' },
  header: { paddingHorizontal: space.sm, paddingVertical: space.xs },
});

export function BracketBox({ frame, onPress, ...props }: BracketBoxProps): ReactElement {
  const { match } = props;
  const { language } = useFormat();
  const words = useDrawWords();
  const isPlaying = match.status === 'playing';
  return (
    <Card gap="none" padding="none" style={[styles.box, frame]} onPress={onPress}>
      <Row
        justify="space-between"
        background={isPlaying ? 'cautionTint' : 'inset'}
        style={styles.header}
      >
        <Text variant="caption" tone="secondary">
          {getBracketBoxLabel(match, language)}
        </Text>
        <Text variant="tag" tone={isPlaying ? 'caution' : 'secondary'}>
          {isPlaying ? words.court(match.court) : outcomeLabel(match, language)}
        </Text>
      </Row>
      <SideRow {...props} sideIndex={0} compact />
      <Divider />
      <SideRow {...props} sideIndex={1} compact />
    </Card>
  );
}
