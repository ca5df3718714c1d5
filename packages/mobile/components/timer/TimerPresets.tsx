import { DEFAULT_TIMER_PLAN } from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { useFormat } from '../../hooks/useFormat';
import {
  changeTimerPlan,
  deleteTimerPreset,
  MOST_TIMER_PRESETS,
  saveTimerPreset,
  useTimer,
  type TimerPreset,
} from '../../store/timer';
import { NameSheet } from '../form/NameSheet';
import { Icon, IconButton, List, ListRow, Section, toast } from '../ui';

const BUILT_IN = [
  { key: 'footwork', plan: DEFAULT_TIMER_PLAN },
  { key: 'tabata', plan: { workSeconds: 20, restSeconds: 10, sets: 8, countInSeconds: 5 } },
  { key: 'knockUp', plan: { workSeconds: 180, restSeconds: 15, sets: 6, countInSeconds: 10 } },
] as const;

export function TimerPresets(): ReactElement {
  const { t } = useTranslation(['timer', 'common']);
  const { clock } = useFormat();
  const { plan, presets } = useTimer();
  const [naming, setNaming] = useState(false);

  const askName = (): void => {
    if (presets.length < MOST_TIMER_PRESETS) setNaming(true);
    else toast.info(t('presets.full', { limit: MOST_TIMER_PRESETS }));
  };
  const remove = (preset: TimerPreset): void => {
    deleteTimerPreset(preset.name);
    toast.info(t('common:deleted'), {
      label: t('common:undo'),
      onPress: () => saveTimerPreset(preset),
    });
  };
  const row = ({ name, plan: preset }: TimerPreset, actions?: ReactElement): ReactElement => (
    <ListRow
      key={name}
      title={name}
      subtitle={t('presets.summary', {
        work: clock(preset.workSeconds),
        rest: clock(preset.restSeconds),
        count: preset.sets,
      })}
      badges={
        shallow(preset, plan) && (
          <Icon name="check-circle" size={18} tone="brand" label={t('presets.chosen')} />
        )
      }
      chevron={false}
      actions={actions}
      onPress={() => changeTimerPlan(preset)}
    />
  );

  return (
    <Section title={t('presets.title')} action={{ label: t('presets.save'), onPress: askName }}>
      <List>
        {presets.map((preset) =>
          row(
            preset,
            <IconButton
              icon="trash-can-outline"
              label={t('presets.delete', { name: preset.name })}
              onPress={() => remove(preset)}
            />,
          ),
        )}
        {BUILT_IN.map((preset) => row({ name: t(`presets.${preset.key}`), plan: preset.plan }))}
      </List>
      <NameSheet
        open={naming}
        onClose={() => setNaming(false)}
        title={t('presets.save')}
        label={t('presets.name')}
        onSave={(name) => saveTimerPreset({ name, plan })}
      />
    </Section>
  );
}
