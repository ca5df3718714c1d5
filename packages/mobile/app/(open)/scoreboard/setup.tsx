import { hasMatchBegun, languageSchema, theOther } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PlayerFields } from '../../../components/scoreboard/PlayerFields';
import { RuleFields } from '../../../components/scoreboard/RuleFields';
import { Button, List, ListRow, Screen, Section, Segments } from '../../../components/ui';
import { LANGUAGE_NAMES } from '../../../constants/languages';
import { useFormat } from '../../../hooks/useFormat';
import { changeMatch, useScoreboard } from '../../../store/scoreboard';

const returnToScoreboard = (): void => router.dismissTo('/scoreboard');

function swapEnds(): void {
  changeMatch((log) => ({ ...log, firstLeftSide: theOther(log.firstLeftSide) }));
  returnToScoreboard();
}

export default function ScoreboardSetupScreen(): ReactElement {
  const { t } = useTranslation(['scoreboard', 'common']);
  const { language } = useFormat();
  const { log, callLanguage, loaded } = useScoreboard();
  if (!loaded) return <Screen title={t('setup.title')} />;

  return (
    <Screen
      title={t('setup.title')}
      footer={<Button label={t('common:done')} onPress={returnToScoreboard} />}
    >
      {hasMatchBegun(log) && (
        <List>
          <ListRow
            icon="swap-horizontal"
            title={t('setup.swapEnds')}
            subtitle={t('setup.swapEndsHint')}
            chevron={false}
            onPress={swapEnds}
          />
        </List>
      )}
      <PlayerFields />
      <RuleFields />
      <Section title={t('setup.callLanguage')}>
        <Segments
          label={t('setup.callLanguage')}
          options={languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={callLanguage ?? language}
          onChange={(chosen) => useScoreboard.setState({ callLanguage: chosen })}
        />
      </Section>
    </Screen>
  );
}
