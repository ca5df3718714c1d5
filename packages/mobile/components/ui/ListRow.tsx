import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/palettes';
import { space } from '../../constants/tokens';
import { IconTile } from './Avatar';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Markers and tags that follow the title. */
  badges?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
}

interface ListRowProps extends RowContentProps {
  onPress?: () => unknown;
  chevron?: boolean;
  /** Buttons at the end, outside the row's own target so that screen readers reach them. */
  actions?: ReactNode;
  disabled?: boolean;
  testID?: string;
}

export const rowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeActions: { flex: 1, paddingRight: space.xs },
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  value: { maxWidth: '50%' },
  withActions: { paddingRight: space.sm },
});

export function RowContent(props: RowContentProps): ReactElement {
  const { title, subtitle, icon, tone, leading, badges, value, trailing, children } = props;
  const titleText = (
    <Text variant="strong" tone={tone === 'danger' ? tone : 'text'} numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.grow}>
        {badges ? (
          <Row gap="xs" wrap>
            {titleText}
            {badges}
          </Row>
        ) : (
          titleText
        )}
        {subtitle ? (
          <Text variant="small" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {value ? (
        <Text tone="secondary" align="right" digits style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </>
  );
}

export function ListRow({
  onPress,
  actions,
  chevron = !actions,
  disabled,
  testID,
  ...content
}: ListRowProps): ReactElement {
  const bodyProps = actions
    ? { style: [rowStyles.row, rowStyles.beforeActions] }
    : { style: rowStyles.row, testID };
  const body = onPress ? (
    <Touchable {...bodyProps} onPress={onPress} disabled={disabled}>
      <RowContent {...content} />
      {chevron && <Icon name="chevron-right" size={20} tone="faint" />}
    </Touchable>
  ) : (
    <View {...bodyProps}>
      <RowContent {...content} />
    </View>
  );
  if (!actions) return body;
  return (
    <Row gap="xs" testID={testID} style={styles.withActions}>
      {body}
      {actions}
    </Row>
  );
}
