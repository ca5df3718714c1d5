import { liveMatchLabel, type DivisionMatch, type LiveDivision } from '@hanekumi/shared';
import type { ReactElement } from 'react';
import {
  getMatchReference,
  type MatchReference,
  type TypedScore,
} from '../../modules/tournaments/play.service';
import type { FormValues } from '../readForm';
import { BareInput, useViewer } from '../ui';
import { playTexts } from './playTexts';

export function scoreFieldName({ divisionId, match, sidesKey }: MatchReference): string {
  return `score:${divisionId}:${match}:${sidesKey}`;
}

export function typedScores(body: FormValues): TypedScore[] {
  return Object.entries(body).flatMap(([name, games]) => {
    const [, divisionId, match, sidesKey = ''] = /^score:([\w-]+):(\d+):(.*)$/.exec(name) ?? [];
    const isFilled = divisionId && typeof games === 'string' && games.trim();
    return isFilled ? { divisionId, match: Number(match), sidesKey, games } : [];
  });
}

export function ScoreField({ division, match }: DivisionMatch<LiveDivision>): ReactElement {
  const { language } = useViewer();
  const t = playTexts[language];
  return (
    <BareInput
      name={scoreFieldName(getMatchReference({ division, match }))}
      aria-label={t.scoreOf(`${division.name} ${liveMatchLabel(match, language)}`)}
      placeholder={t.scoreExample}
      autoComplete="off"
    />
  );
}
