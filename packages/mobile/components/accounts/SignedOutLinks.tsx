import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { openPrivacyPage } from '../../services/accounts/privacyPage';
import { setPreferences } from '../../store/preferences';
import { Button, Chip, Row, Stack, Text } from '../ui';

const OPEN_TOOLS = [
  { name: 'scoreboard', icon: 'scoreboard-outline' },
  { name: 'timer', icon: 'timer-outline' },
  { name: 'board', icon: 'strategy' },
  { name: 'handbook', icon: 'book-open-variant' },
  { name: 'shuttle', icon: 'thermometer' },
] as const;

export function SignedOutLinks(): ReactElement {
  const { t, i18n } = useTranslation('accounts');
  const language = i18n.language === 'ja' ? 'en' : 'ja';
  return (
    <Stack>
      <Text variant="label" tone="secondary" align="center">
        {t('signIn.withoutAccount')}
      </Text>
      <Row wrap justify="center">
        {OPEN_TOOLS.map(({ name, icon }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(`signIn.tools.${name}`)}
            onPress={() => router.push(`/${name}`)}
          />
        ))}
      </Row>
      <Row wrap justify="center">
        <Button
          compact
          variant="text"
          icon="translate"
          label={LANGUAGE_NAMES[language]}
          onPress={() => setPreferences({ language })}
        />
        <Button compact variant="text" label={t('privacy')} onPress={openPrivacyPage} />
      </Row>
    </Stack>
  );
}
