import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DrillRow } from '../../../components/drills/DrillRow';
import { MenuRow } from '../../../components/drills/MenuRow';
import { NoRecords } from '../../../components/records/NoRecords';
import { Button, Screen, SectionTabs, VirtualList } from '../../../components/ui';
import { useRecords } from '../../../hooks/records/useRecords';

export default function DrillsScreen(): ReactElement {
  const { t } = useTranslation('drills');
  const drills = useRecords('drill');
  const menus = useRecords('practiceMenu');
  const [tab, setTab] = useState('drills');
  const addsMenu = tab === 'menus' && drills.length > 0;

  return (
    <Screen
      fill
      title={t('title')}
      top={
        <SectionTabs
          label={t('title')}
          options={[
            { value: 'drills', label: t('drills') },
            { value: 'menus', label: t('menus') },
          ]}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t(addsMenu ? 'newMenu' : 'newDrill')}
          onPress={() => router.push(addsMenu ? '/drills/menus/new' : '/drills/new')}
        />
      }
    >
      {tab === 'drills' ? (
        <VirtualList
          key={tab}
          items={drills}
          keyOf={({ id }) => id}
          renderItem={(drill) => (
            <DrillRow drill={drill} onPress={() => router.push(`/drills/${drill.id}`)} />
          )}
          empty={
            <NoRecords icon="vector-polyline" title={t('noDrills')} message={t('noDrillsHint')} />
          }
        />
      ) : (
        <VirtualList
          key={tab}
          items={menus}
          keyOf={({ id }) => id}
          renderItem={(menu) => <MenuRow menu={menu} drills={drills} />}
          empty={<NoRecords icon="playlist-play" title={t('noMenus')} message={t('noMenusHint')} />}
        />
      )}
    </Screen>
  );
}
