import type { MyResult } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnswerResult } from '../../hooks/tournaments/useAnswerResult';
import { useAccount } from '../../store/session';
import { ActionSheet, EmptyState, Section, Text, VirtualList, type Action } from '../ui';
import { MatchingSettings } from './MatchingSettings';
import { NameMatchCard } from './NameMatchCard';
import { ParticipationReport } from './ParticipationReport';
import { ResultRow } from './ResultRow';

/** A common name can match dozens of results, which would bury the history. */
const WAITING_SHOWN = 3;

function recordMatchFrom({ tournamentId, date, kind, partners: [partner] }: MyResult): void {
  const params = { tournamentId, date, ...(kind && { kind }), ...(partner && { partner }) };
  router.push({ pathname: '/matches/new', params });
}

export function ResultHistory({ results }: { results: MyResult[] }): ReactElement {
  const { t } = useTranslation('history');
  const { resultName } = useAccount();
  const { answerResult, isPending } = useAnswerResult();
  const [opened, setOpened] = useState<MyResult | null>(null);

  const answered = (confirmed: boolean | null): MyResult[] =>
    results.filter((result) => result.confirmed === confirmed);
  const [waiting, mine] = [answered(null), answered(true)];

  const actionsFor = (result: MyResult): Action[] => [
    {
      label: t('openTournament'),
      icon: 'trophy-outline',
      onPress: () => router.push(`/tournaments/${result.tournamentId}`),
    },
    {
      label: t('recordMatch'),
      icon: 'clipboard-plus-outline',
      onPress: () => recordMatchFrom(result),
    },
    { label: t('reject'), icon: 'account-off-outline', onPress: () => answerResult(result, false) },
  ];
  const setResultName = { label: t('setResultName'), onPress: () => router.push('/profile') };

  const header = (
    <>
      {waiting.length > 0 && (
        <Section title={t('waiting')}>
          {waiting.slice(0, WAITING_SHOWN).map((result) => (
            <NameMatchCard
              key={result.id}
              result={result}
              disabled={isPending}
              onAnswer={answerResult}
            />
          ))}
          {waiting.length > WAITING_SHOWN && (
            <Text variant="small" tone="secondary" align="center">
              {t('moreWaiting', { total: waiting.length - WAITING_SHOWN })}
            </Text>
          )}
        </Section>
      )}
      {mine.length > 0 && (
        <>
          <ParticipationReport results={mine} />
          <Section title={t('results')} />
        </>
      )}
      {waiting.length + mine.length === 0 && (
        <EmptyState
          icon="trophy-outline"
          title={t('empty')}
          message={t('emptyHint')}
          action={resultName ? undefined : setResultName}
        />
      )}
    </>
  );

  return (
    <>
      <VirtualList
        items={mine}
        keyOf={({ id }) => id}
        renderItem={(result) => <ResultRow result={result} onPress={() => setOpened(result)} />}
        header={header}
        footer={
          <MatchingSettings
            rejected={answered(false)}
            onConfirm={(result) => answerResult(result, true)}
          />
        }
      />
      <ActionSheet
        open={opened !== null}
        onClose={() => setOpened(null)}
        title={opened?.tournamentName ?? ''}
        actions={opened ? actionsFor(opened) : []}
      />
    </>
  );
}
