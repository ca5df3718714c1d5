import {
  allFinished,
  drawWords,
  freeCourts,
  liveMatchLabel,
  matchesOnCourt,
  type LiveMatch,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { LotNotices } from '../draws/LotNotices';
import type { FormState } from '../readForm';
import { matchPath, tournamentPath, type PlayProps } from '../tournaments/requested';
import { TournamentFrame } from '../tournaments/TournamentFrame';
import {
  Button,
  Card,
  Empty,
  Figures,
  Form,
  LinkButton,
  Muted,
  Notice,
  Row,
  Tag,
  useTexts,
  useViewer,
} from '../ui';
import { NoDraws, Sides } from './parts';
import { playTexts } from './playTexts';
import { ScoreField } from './scoreFields';
import { WaitingList } from './WaitingList';

function CourtGrid({
  tournament,
  divisions,
  form,
}: PlayProps & { form?: FormState }): ReactElement {
  const { language, url } = useViewer();
  const t = playTexts[language];
  const calledCourts = url.searchParams.get('called')?.split('-').map(Number) ?? [];
  const playing = matchesOnCourt(divisions);
  const courts = [
    ...freeCourts(divisions, tournament.courts),
    ...playing.flatMap(({ match }) => match.court ?? []),
  ];

  const courtCard = (court: number): ReactElement => {
    const title = <h2>{drawWords[language].court(court)}</h2>;
    const onCourt = playing.find(({ match }) => match.court === court);
    if (!onCourt)
      return (
        <section key={court} className="card free">
          {title}
          <Muted>{t.free}</Muted>
        </section>
      );
    const { division, match } = onCourt;
    return (
      <section key={court} className="card">
        <a href={matchPath({ tournament, division }, match)}>
          <Row>
            {title}
            {calledCourts.includes(court) && <Tag tone="caution">{t.justCalled}</Tag>}
          </Row>
          {divisions.length > 1 && <small>{division.name}</small>}
          <small>{liveMatchLabel(match, language)}</small>
        </a>
        <Sides {...onCourt} />
        <ScoreField {...onCourt} />
      </section>
    );
  };

  return (
    <Form action={tournamentPath(tournament, 'courts')} state={form}>
      <div className="courts">{courts.sort((a, b) => a - b).map(courtCard)}</div>
      {playing.length > 0 && <Muted>{t.scoreHint}</Muted>}
      <div className="pinned">
        <Row>
          <Button name="afterwards" value="call">
            {playing.length > 0 ? t.saveAndCall : t.callFirst}
          </Button>
          {playing.length > 0 && (
            <Button name="afterwards" value="wait" variant="quiet">
              {t.saveOnly}
            </Button>
          )}
        </Row>
      </div>
    </Form>
  );
}

interface CourtsPageProps extends PlayProps {
  courtsForm?: FormState;
  waitingForm?: FormState;
}

function Desk({ courtsForm, waitingForm, ...page }: CourtsPageProps): ReactElement {
  const t = useTexts(playTexts);
  const isSearching = Boolean(useViewer().url.searchParams.get('q'));
  const matches = page.divisions.flatMap(({ draw }) => draw.matches);
  if (matches.length === 0) return <NoDraws {...page} />;
  if (allFinished(matches)) {
    // Another operator may have scored the last match first.
    const formError = (courtsForm ?? waitingForm)?.errors?.[''];
    return (
      <Card>
        {formError && <Notice tone="failure">{formError}</Notice>}
        <Empty title={t.allPlayed} hint={t.allPlayedHint}>
          <LinkButton variant="filled" href={tournamentPath(page.tournament, 'placings')}>
            {t.checkPlacings}
          </LinkButton>
        </Empty>
      </Card>
    );
  }

  const figure = (status: LiveMatch['status']): { label: string; value: number } => ({
    label: t.statuses[status],
    value: matches.filter((match) => match.status === status).length,
  });
  const waitingList = <WaitingList {...page} form={waitingForm} />;
  return (
    <>
      {page.divisions.map((division) => (
        <LotNotices key={division.id} tournament={page.tournament} division={division} />
      ))}
      {isSearching && waitingList}
      <CourtGrid {...page} form={courtsForm} />
      <Figures items={[figure('finished'), figure('playing'), figure('scheduled')]} />
      {!isSearching && waitingList}
    </>
  );
}

export function CourtsPage(props: CourtsPageProps): ReactElement {
  return (
    <TournamentFrame tournament={props.tournament} tab="courts">
      <Desk {...props} />
    </TournamentFrame>
  );
}
