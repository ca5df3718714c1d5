import { MAKERS_SPEED_BANDS } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, List, Row, Stack, Text, Touchable } from '../ui';
import { SpeedBands } from './SpeedBands';

export function MakersRanges(): ReactElement {
  const { t } = useTranslation('shuttle');
  const [open, setOpen] = useState(false);
  return (
    <List>
      <Touchable aria-expanded={open} onPress={() => setOpen(!open)}>
        <Row padding="lg">
          <Text variant="strong" grow>
            {t('makers')}
          </Text>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="faint" />
        </Row>
      </Touchable>
      {open && <SpeedBands bands={MAKERS_SPEED_BANDS} />}
      {open && (
        <Stack padding="lg">
          <Text variant="small" tone="secondary">
            {t('makersNote')}
          </Text>
        </Stack>
      )}
    </List>
  );
}
