import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ArticleBlockView } from '../../../../components/handbook/ArticleBlockView';
import { ArticleList } from '../../../../components/handbook/ArticleList';
import { Card, Screen, Section, Text } from '../../../../components/ui';
import { handbook } from '../../../../handbook/handbook';
import { useFormat } from '../../../../hooks/useFormat';

export default function ArticleScreen(): ReactElement {
  const { t } = useTranslation('handbook');
  const { language } = useFormat();
  const { articleId } = useLocalSearchParams<{ articleId: string }>();
  const index = handbook[language].findIndex(({ id }) => id === articleId);
  const article = handbook[language][index];
  const next = handbook[language][index + 1];
  if (!article) return <Redirect href="/handbook" />;

  return (
    <Screen title={t(`categories.${article.category}`)}>
      <Text variant="title" role="heading" aria-level={2}>
        {article.question}
      </Text>
      <Card tone="brand">
        <Text variant="strong">{article.answer}</Text>
      </Card>
      {article.body.map((block, place) => (
        <ArticleBlockView key={place} block={block} />
      ))}
      {next && (
        <Section title={t('readNext')}>
          <ArticleList articles={[next]} replace />
        </Section>
      )}
    </Screen>
  );
}
