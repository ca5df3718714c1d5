import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { ListedArticle } from '../../handbook/handbook';
import { List, ListRow, Text } from '../ui';

export function ArticleList({
  articles,
  replace,
}: {
  articles: ListedArticle[];
  replace?: boolean;
}): ReactElement {
  return (
    <List>
      {articles.map(({ category, id, question, answer }) => (
        <ListRow
          key={id}
          title={question}
          onPress={() => router[replace ? 'replace' : 'push'](`/handbook/${category}/${id}`)}
        >
          <Text variant="small" tone="secondary" numberOfLines={2}>
            {answer}
          </Text>
        </ListRow>
      ))}
    </List>
  );
}
