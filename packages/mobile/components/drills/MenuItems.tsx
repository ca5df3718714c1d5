import { menuSteps, MOST_MENU_ITEMS, TIMER_LIMITS, type RecordOf } from '@hanekumi/shared';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '../../constants/tokens';
import { useRecords } from '../../hooks/records/useRecords';
import { DurationStepper } from '../timer/DurationStepper';
import { List, MenuButton, Select, Stack } from '../ui';
import { DrillRow } from './DrillRow';

type Items = RecordOf<'practiceMenu'>['items'];

interface MenuItemsProps {
  items: Items;
  onChange: (items: Items) => void;
  error?: string;
}

const USUAL_SECONDS = 180;

export const MenuItems = memo(function MenuItems({
  items,
  onChange,
  error,
}: MenuItemsProps): ReactElement {
  const { t } = useTranslation(['drills', 'common']);
  const drills = useRecords('drill');
  const steps = menuSteps(items, drills);
  const shown = steps.map(({ drill, seconds }) => ({ drillId: drill.id, seconds }));

  const without = (index: number): Items => shown.filter((_, other) => other !== index);
  const move = (index: number, to: number): void => {
    const reordered = without(index);
    reordered.splice(to, 0, ...shown.slice(index, index + 1));
    onChange(reordered);
  };

  return (
    <Stack>
      {steps.map(({ drill, seconds }, index) => (
        <List key={index} testID="menu-item">
          <DrillRow
            drill={drill}
            actions={
              <MenuButton
                title={drill.name}
                actions={[
                  index > 0 && {
                    label: t('moveUp'),
                    icon: 'arrow-up',
                    onPress: () => move(index, index - 1),
                  },
                  index < steps.length - 1 && {
                    label: t('moveDown'),
                    icon: 'arrow-down',
                    onPress: () => move(index, index + 1),
                  },
                  {
                    label: t('takeOut'),
                    icon: 'close',
                    destructive: true,
                    onPress: () => onChange(without(index)),
                  },
                ]}
              />
            }
          />
          <Stack style={{ paddingHorizontal: space.lg, paddingVertical: space.sm }}>
            <DurationStepper
              label={t('duration')}
              seconds={seconds}
              onChange={(next) =>
                onChange(
                  shown.map((item, other) => (other === index ? { ...item, seconds: next } : item)),
                )
              }
              {...TIMER_LIMITS.workSeconds}
            />
          </Stack>
        </List>
      ))}
      {steps.length < MOST_MENU_ITEMS && (
        <Select
          label={t('addDrill')}
          options={drills.map(({ id, name }) => ({ value: id, label: name }))}
          value={null}
          error={error}
          onChange={(drillId) =>
            onChange([...shown, { drillId, seconds: steps.at(-1)?.seconds ?? USUAL_SECONDS }])
          }
        />
      )}
    </Stack>
  );
});
