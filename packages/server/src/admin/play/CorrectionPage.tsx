import {
  drawWords,
  formatDrawGames,
  liveMatchLabel,
  outcomeLabel,
  sideLabel,
  winnerOfMatch,
  type DrawChange,
  type DrawEffects,
  type LeagueStanding,
  type LiveDivision,
  type LiveMatch,
} from '@hanekumi/shared';
import type { ReactElement, ReactNode } from 'react';
import type { Correction } from '../../modules/tournaments/play.service';
import type { FormValues } from '../readForm';
import { commonTexts } from '../texts';
import { tournamentPath, type DrawProps } from '../tournaments/requested';
import {
  Button,
  Card,
  Form,
  Hidden,
  LinkButton,
  Notice,
  Page,
  Row,
  Table,
  Tag,
  useViewer,
} from '../ui';
import { Sides } from './parts';
import { playTexts } from './playTexts';

function Result({ division, match }: { division: LiveDivision; match: LiveMatch }): ReactNode {
  const { language } = useViewer();
  const t = playTexts[language];
  if (!match.score) return t.noResult;
  const entrantId = winnerOfMatch(match);
  return (
    <>
      {formatDrawGames(match.score.games)} {outcomeLabel(match, language)}
      {entrantId && <small>{t.winner(sideLabel(division, { entrantId }, language))}</small>}
    </>
  );
}

function Effects({
  division,
  effects,
}: {
  division: LiveDivision;
  effects: DrawEffects;
}): ReactElement {
  const { language } = useViewer();
  const t = playTexts[language];
  if (effects.leagues.length + effects.matches.length === 0)
    return <Notice>{t.noOtherEffect}</Notice>;

  const formatStanding = (standing?: LeagueStanding): ReactNode =>
    standing && `${standing.rank}. ${sideLabel(division, standing, language)}`;
  const consequence = ({ before }: DrawEffects['matches'][number]): ReactNode =>
    before.status !== 'scheduled' && (
      <>
        <Tag tone="failure">{before.score ? t.resultErased : t.takenOffCourt}</Tag>
        <small>{formatDrawGames(before.score?.games ?? [])}</small>
      </>
    );
  return (
    <>
      {effects.leagues.map(({ name, before, after }) => (
        <Card key={name} title={drawWords[language].league(name)}>
          <Table
            label={drawWords[language].league(name)}
            items={[...before.keys()]}
            columns={[
              { heading: t.before, cell: (index) => formatStanding(before[index]) },
              { heading: t.after, cell: (index) => formatStanding(after[index]) },
            ]}
          />
        </Card>
      ))}
      {effects.matches.length > 0 && (
        <Card title={t.laterMatches}>
          <Table
            stacked
            label={t.laterMatches}
            items={effects.matches}
            columns={[
              {
                heading: t.match,
                cell: ({ before }) => <strong>{liveMatchLabel(before, language)}</strong>,
              },
              {
                heading: t.before,
                labelled: true,
                cell: ({ before }) => <Sides division={division} match={before} />,
              },
              {
                heading: t.after,
                labelled: true,
                cell: ({ after }) => <Sides division={division} match={after} />,
              },
              { heading: t.consequence, cell: consequence },
            ]}
          />
        </Card>
      )}
    </>
  );
}

interface CorrectionPageProps extends DrawProps, Correction {
  change: DrawChange;
  /** The form that asked for the change, which is posted again with the approval. */
  posted: FormValues;
}

export function CorrectionPage({
  tournament,
  division,
  change,
  effects,
  approval,
  posted,
}: CorrectionPageProps): ReactElement {
  const { language, url } = useViewer();
  const t = playTexts[language];
  const drawPath = tournamentPath(tournament, 'draws', division.id);
  const match = 'match' in change ? division.draw.matches[change.match - 1] : undefined;
  const score = change.type === 'score' ? change.score : null;
  const fields = Object.fromEntries(
    Object.entries(posted).map(([name, value]) => [name, String(value)]),
  );

  return (
    <Page
      wide
      title={t.correction}
      subtitle={t.nothingYet}
      back={{ href: drawPath, label: division.name }}
    >
      {tournament.publishedAt && <Notice tone="caution">{t.republish}</Notice>}
      {match && (
        <Card title={liveMatchLabel(match, language)}>
          <Table
            label={t.result}
            items={[match]}
            columns={[
              { heading: t.before, cell: () => <Result division={division} match={match} /> },
              {
                heading: t.after,
                cell: () => <Result division={division} match={{ ...match, score }} />,
              },
            ]}
          />
        </Card>
      )}
      <Effects division={division} effects={effects} />
      <Form action={url.pathname + url.search}>
        <Hidden values={{ ...fields, approval }} />
        <Row>
          <Button>{t.apply}</Button>
          <LinkButton variant="quiet" href={drawPath}>
            {commonTexts[language].cancel}
          </LinkButton>
        </Row>
      </Form>
    </Page>
  );
}
