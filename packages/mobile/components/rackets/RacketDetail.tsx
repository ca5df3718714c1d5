import { getStringLife, type RecordOf } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useFormatTension } from '../../hooks/records/useFormatTension';
import { useRecords } from '../../hooks/records/useRecords';
import { useToday } from '../../hooks/useToday';
import { goBack } from '../../services/goBack';
import { deleteRacket } from '../../services/records/racketWrites';
import { setPreferences, usePreferences } from '../../store/preferences';
import { NoRecords } from '../records/NoRecords';
import { Button, ListRow, MenuButton, Screen, Section, VirtualList } from '../ui';
import { StringLifeCard } from './StringLifeCard';

export function RacketDetail({ racket }: { racket: RecordOf<'racket'> }): ReactElement {
  const { t } = useTranslation('rackets');
  const { date, yen } = useFormat();
  const formatTension = useFormatTension();
  const unit = usePreferences(({ tensionUnit }) => tensionUnit);
  const otherUnit = unit === 'lb' ? 'kg' : 'lb';
  const restrings = useRecords('restring').filter(({ racketId }) => racketId === racket.id);
  const life = getStringLife(restrings, useToday());
  const remove = async (): Promise<void> => {
    if (await deleteRacket({ racket, restrings })) goBack();
  };

  const menu = (
    <MenuButton
      title={racket.name}
      actions={[
        {
          label: t('rename'),
          icon: 'pencil-outline',
          href: `/rackets/${racket.id}/edit`,
        },
        {
          label: t(`showIn.${otherUnit}`),
          icon: 'swap-horizontal',
          onPress: () => setPreferences({ tensionUnit: otherUnit }),
        },
        {
          label: t('delete'),
          description: t('deleteHint'),
          icon: 'trash-can-outline',
          destructive: true,
          onPress: remove,
        },
      ]}
    />
  );

  return (
    <Screen
      fill
      title={racket.name}
      actions={menu}
      footer={
        <Button
          label={t('addRestring')}
          icon="plus"
          onPress={() => router.push(`/restrings/new?racketId=${racket.id}`)}
        />
      }
    >
      <VirtualList
        items={restrings}
        keyOf={({ id }) => id}
        header={
          life && (
            <>
              <StringLifeCard {...life} />
              <Section title={t('history')} />
            </>
          )
        }
        empty={<NoRecords icon="grid" title={t('noRecord')} message={t('noRecordHint')} />}
        renderItem={(restring) => (
          <ListRow
            title={restring.stringName}
            subtitle={`${formatTension(restring.tensionKg)} · ${date(restring.date)}`}
            value={restring.costYen === null ? undefined : yen(restring.costYen)}
            onPress={() => router.push(`/restrings/${restring.id}`)}
          />
        )}
      />
    </Screen>
  );
}
