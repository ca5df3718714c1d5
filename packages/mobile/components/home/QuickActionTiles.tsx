import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { quickActions } from '../../constants/quickActions';
import { space } from '../../constants/tokens';
import { Card, Grid, IconTile, Section, Text, Touchable } from '../ui';

const COLUMNS = 5;

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.xs },
  tile: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
});

export function QuickActionTiles(): ReactElement {
  const { t } = useTranslation('home');
  const { fontScale } = useWindowDimensions();
  const columns = Math.max(2, Math.min(COLUMNS, Math.floor(COLUMNS / fontScale)));
  return (
    <Section title={t('quickActions')}>
      <Card padding="sm" style={styles.card}>
        <Grid columns={columns} gap="none">
          {quickActions.map(({ id, icon, href }) => (
            <Touchable key={id} onPress={() => router.push(href)} style={styles.tile}>
              <IconTile icon={icon} size={46} />
              <Text variant="tag" align="center">
                {t(`actions.${id}`)}
              </Text>
            </Touchable>
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
