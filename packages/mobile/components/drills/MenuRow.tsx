import { menuSegments, menuSteps, totalSegmentSeconds, type RecordOf } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { startTimer } from '../../store/timer';
import { IconButton, ListRow, Text } from '../ui';

interface MenuRowProps {
  menu: RecordOf<'practiceMenu'>;
  drills: RecordOf<'drill'>[];
}

export function MenuRow({
  menu: { id, name, items, restSeconds },
  drills,
}: MenuRowProps): ReactElement {
  const { t } = useTranslation('drills');
  const { clock } = useFormat();
  const steps = menuSteps(items, drills);
  const segments = menuSegments(steps, restSeconds);

  const start = (): void => {
    startTimer({ segments, menu: { name, drills: steps.map(({ drill }) => drill) } });
    router.push('/timer');
  };

  return (
    <ListRow
      title={name}
      subtitle={t('menuSummary', {
        count: steps.length,
        time: clock(totalSegmentSeconds(segments)),
      })}
      onPress={() => router.push(`/drills/menus/${id}`)}
      actions={
        <IconButton
          icon="play"
          variant="filled"
          tone="brand"
          label={t('start', { name })}
          disabled={steps.length === 0}
          onPress={start}
        />
      }
    >
      <Text variant="small" tone="faint" numberOfLines={2}>
        {steps.map(({ drill }) => drill.name).join(' → ')}
      </Text>
    </ListRow>
  );
}
