import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  solid?: boolean;
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: space.sm, paddingVertical: 3 },
  count: { minWidth: 20, paddingHorizontal: 5, paddingVertical: 2 },
});

export function Tag({ label, tone = 'neutral', icon, solid }: TagProps): ReactElement {
  const ink = solid ? 'onSolid' : tone;
  return (
    <Row gap="xs" rounded="tag" background={solid ? tone : `${tone}Tint`} style={styles.tag}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="tag" tone={ink}>
        {label}
      </Text>
    </Row>
  );
}

export function CountBadge({
  count,
  tone = 'danger',
}: {
  count: number;
  tone?: Tone;
}): ReactElement | null {
  if (count <= 0) return null;
  const quiet = tone === 'neutral';
  return (
    <Stack rounded="round" background={quiet ? 'neutralTint' : tone} style={styles.count}>
      <Text
        variant="tag"
        tone={quiet ? tone : 'onSolid'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </Stack>
  );
}
