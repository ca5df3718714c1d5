import { languageSchema } from '@hanekumi/shared';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List, ListRow, Screen, Section, Segments } from '../../components/ui';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { openPrivacyPage } from '../../services/accounts/privacyPage';
import { setPreferences, usePreferences } from '../../store/preferences';

const THEMES = ['system', 'light', 'dark'] as const;

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'notifications']);
  const preferences = usePreferences();
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.language')}>
        <Segments
          label={t('settings.language')}
          options={[
            { value: 'system' as const, label: t('settings.themes.system') },
            ...languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
          ]}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
      </Section>
      <Section title={t('settings.theme')}>
        <Segments
          label={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => setPreferences({ theme })}
        />
      </Section>
      <List>
        <ListRow
          icon="bell-outline"
          title={t('notifications:settings')}
          onPress={() => router.push('/notification-settings')}
        />
        <ListRow icon="shield-lock-outline" title={t('privacy')} onPress={openPrivacyPage} />
      </List>
    </Screen>
  );
}
