import type { ReactElement } from 'react';
import type { ArticleBlock } from '../../handbook/article';
import { List, Notice, Row, Stack, Text } from '../ui';
import { NumberedLines, ServiceOrder, ZoneDiagrams } from './diagrams';

function Items({ items, numbered }: { items: string[]; numbered?: boolean }): ReactElement {
  return (
    <Stack role="list" gap="sm">
      {items.map((item, index) => (
        <Row key={item} role="listitem" align="flex-start">
          <Text
            aria-hidden={!numbered}
            variant="strong"
            tone="brand"
            align="center"
            digits
            style={{ minWidth: 20 }}
          >
            {numbered ? index + 1 : '•'}
          </Text>
          <Text grow>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}

function Table({ rows }: { rows: string[][] }): ReactElement {
  // The square root gives a wordy column more room without starving a short one.
  const share = (column: number): number =>
    Math.sqrt(Math.max(...rows.map((cells) => cells[column]?.length ?? 0)));
  return (
    <List>
      {rows.map((cells, row) => (
        <Row
          key={row}
          gap="md"
          padding="md"
          align="flex-start"
          background={row === 0 ? 'inset' : undefined}
        >
          {cells.map((cell, column) => (
            <Text
              key={column}
              variant={row === 0 || column > 0 ? 'label' : 'small'}
              tone={row === 0 ? 'secondary' : 'text'}
              style={{ flex: share(column) }}
            >
              {cell}
            </Text>
          ))}
        </Row>
      ))}
    </List>
  );
}

function Calls({ calls }: { calls: [when: string, words: string][] }): ReactElement {
  return (
    <List>
      {calls.map(([when, words]) => (
        <Stack key={when} gap="none" padding="md">
          <Text variant="small" tone="secondary">
            {when}
          </Text>
          <Text variant="strong">{words}</Text>
        </Stack>
      ))}
    </List>
  );
}

export function ArticleBlockView({ block }: { block: ArticleBlock }): ReactElement {
  if ('text' in block) return <Text>{block.text}</Text>;
  if ('points' in block) return <Items items={block.points} />;
  if ('steps' in block) return <Items items={block.steps} numbered />;
  if ('table' in block) return <Table rows={block.table} />;
  if ('calls' in block) return <Calls calls={block.calls} />;
  if ('note' in block) return <Notice message={block.note} />;
  if ('zones' in block) return <ZoneDiagrams zones={block.zones} />;
  return block.diagram === 'numberedLines' ? <NumberedLines /> : <ServiceOrder />;
}
