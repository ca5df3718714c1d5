import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleList } from '../../../../components/handbook/ArticleList';
import { Screen } from '../../../../components/ui';
import { handbook, HANDBOOK_CATEGORIES } from '../../../../handbook/handbook';
import { useFormat } from '../../../../hooks/useFormat';

export default function HandbookCategoryScreen(): ReactElement {
  const { t } = useTranslation('handbook');
  const { language } = useFormat();
  const params = useLocalSearchParams<{ category: string }>();
  const category = HANDBOOK_CATEGORIES.find((known) => known === params.category);
  if (!category) return <Redirect href="/handbook" />;

  return (
    <Screen title={t(`categories.${category}`)}>
      <ArticleList
        articles={handbook[language].filter((article) => article.category === category)}
      />
    </Screen>
  );
}
