import {
  canCancelMatch,
  drawWords,
  formatDrawGames,
  freeCourts,
  hasBothSides,
  liveMatchLabel,
  sideLabel,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { getSidesKey } from '../../modules/tournaments/play.service';
import type { FormState } from '../readForm';
import { matchPath, tournamentPath, type MatchProps } from '../tournaments/requested';
import { tournamentTexts } from '../tournaments/tournamentTexts';
import {
  ActionButton,
  Button,
  Card,
  Form,
  Hidden,
  Muted,
  Notice,
  Page,
  Row,
  SelectField,
  Tag,
  TextField,
  useViewer,
} from '../ui';
import { getEndingKey } from './matchForm';
import { Sides } from './parts';
import { playTexts } from './playTexts';

const STATUS_TONES = { scheduled: 'neutral', playing: 'caution', finished: 'good' } as const;

function ResultCard({ form, ...page }: MatchProps & { form?: FormState }): ReactElement {
  const { language } = useViewer();
  const t = playTexts[language];
  const { score, sides, league } = page.match;
  const action = matchPath(page, page.match);
  const [upper = '', lower = ''] = sides.map((side) => sideLabel(page.division, side, language));
  const endings = [
    { value: 'played', label: t.playedOut },
    { value: 'walkover1', label: t.absent(upper) },
    { value: 'walkover0', label: t.absent(lower) },
    { value: 'retired1', label: t.retired(upper) },
    { value: 'retired0', label: t.retired(lower) },
  ];
  if (league) {
    endings.push(
      { value: 'withdrawn1', label: t.withdrawn(upper) },
      { value: 'withdrawn0', label: t.withdrawn(lower) },
    );
  }
  if (canCancelMatch(page.match)) endings.push({ value: 'cancelled', label: t.cancelled });
  const values = score
    ? { ending: getEndingKey(score), games: formatDrawGames(score.games) }
    : { ending: 'played' };

  return (
    <Card
      title={t.result}
      actions={
        score && (
          <ActionButton action={action} values={{ type: 'reopen' }} variant="danger">
            {t.removeResult}
          </ActionButton>
        )
      }
    >
      <Form action={action} state={form ?? { values }}>
        <Hidden values={{ type: 'score', sidesKey: getSidesKey(page.match) }} />
        <TextField
          name="games"
          label={t.score}
          hint={t.gamesHint}
          required={false}
          autoComplete="off"
        />
        <SelectField
          name="ending"
          label={t.ending}
          hint={league ? t.withdrawalHint : undefined}
          options={endings}
        />
        <Row>
          <Button>{score ? t.reviewCorrection : t.saveResult}</Button>
        </Row>
      </Form>
    </Card>
  );
}

function CourtCard(page: MatchProps): ReactElement {
  const { language } = useViewer();
  const t = playTexts[language];
  const action = matchPath(page, page.match);
  const isPlaying = page.match.status === 'playing';
  const courts = freeCourts(page.divisions, page.tournament.courts);
  const options = courts.map((value) => ({ value, label: drawWords[language].court(value) }));

  return (
    <Card
      title={t.court}
      actions={
        isPlaying && (
          <ActionButton action={action} values={{ type: 'reopen' }} variant="quiet">
            {t.takeOff}
          </ActionButton>
        )
      }
    >
      {courts.length === 0 ? (
        <Muted>{t.noFreeCourt}</Muted>
      ) : (
        <Form action={action} state={{ values: { court: courts[0] } }}>
          <Hidden values={{ type: 'call' }} />
          <SelectField name="court" label={t.freeCourt} options={options} />
          <Row>
            <Button variant="outline">{isPlaying ? t.move : t.call}</Button>
          </Row>
        </Form>
      )}
    </Card>
  );
}

export function MatchPage({
  form,
  refusal,
  ...page
}: MatchProps & { form?: FormState; refusal?: string }): ReactElement {
  const { tournament, division, match } = page;
  const { language } = useViewer();
  const t = playTexts[language];
  const words = drawWords[language];
  const { tabs } = tournamentTexts[language];
  const back =
    match.status === 'playing'
      ? { href: tournamentPath(tournament, 'courts'), label: tabs.courts }
      : { href: tournamentPath(tournament, 'draws', division.id), label: tabs.draws };

  return (
    <Page
      title={liveMatchLabel(match, language)}
      subtitle={`${division.name} · ${words.rule(division.rule)}`}
      back={back}
    >
      {refusal && <Notice tone="failure">{refusal}</Notice>}
      <Card>
        <Row>
          <Tag tone={STATUS_TONES[match.status]}>{t.statuses[match.status]}</Tag>
          {match.court && <Tag>{words.court(match.court)}</Tag>}
        </Row>
        <Sides {...page} />
      </Card>
      {hasBothSides(match) ? (
        <>
          <ResultCard {...page} form={form} />
          {!match.score && <CourtCard {...page} />}
        </>
      ) : (
        <Notice>{t.undecided}</Notice>
      )}
    </Page>
  );
}
