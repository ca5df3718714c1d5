import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleList } from '../../../components/handbook/ArticleList';
import {
  EmptyState,
  List,
  ListRow,
  Screen,
  SearchField,
  Section,
  Text,
  type IconName,
} from '../../../components/ui';
import {
  handbook,
  HANDBOOK_CATEGORIES,
  searchHandbook,
  type HandbookCategory,
} from '../../../handbook/handbook';
import { useFormat } from '../../../hooks/useFormat';

const ICONS: Record<HandbookCategory, IconName> = {
  scoring: 'scoreboard-outline',
  service: 'badminton',
  faults: 'close-octagon-outline',
  lets: 'replay',
  court: 'vector-square',
  calls: 'bullhorn-outline',
  roles: 'account-tie-outline',
};
const FIRST_READS = ['umpire', 'script', 'doublesOrder'];

export default function HandbookScreen(): ReactElement {
  const { t } = useTranslation('handbook');
  const { language } = useFormat();
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const found = query ? searchHandbook(language, query) : null;

  return (
    <Screen title={t('title')}>
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      {found && found.length > 0 && <ArticleList articles={found} />}
      {found?.length === 0 && (
        <EmptyState icon="magnify" title={t('nothingFound')} message={t('searchHint')} />
      )}
      {!found && (
        <>
          <List>
            {HANDBOOK_CATEGORIES.map((category) => (
              <ListRow
                key={category}
                icon={ICONS[category]}
                title={t(`categories.${category}`)}
                value={String(
                  handbook[language].filter((article) => article.category === category).length,
                )}
                onPress={() => router.push(`/handbook/${category}`)}
              />
            ))}
          </List>
          <Section title={t('firstReads')}>
            <ArticleList
              articles={FIRST_READS.flatMap((id) =>
                handbook[language].filter((article) => article.id === id),
              )}
            />
          </Section>
          <Text variant="small" tone="secondary">
            {t('basis')}
          </Text>
        </>
      )}
    </Screen>
  );
}
