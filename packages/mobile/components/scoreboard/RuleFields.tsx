import {
  canAdoptRule,
  intervalScore,
  SCORING_LIMITS,
  SCORING_PRESETS,
  type ScoringRule,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { changeMatch, useScoreboard } from '../../store/scoreboard';
import { Card, Section, Segments, Stepper, SwitchRow, Text } from '../ui';
import { offerNewMatch } from './offerNewMatch';

const PRESETS: ScoringRule[] = Object.values(SCORING_PRESETS);
const { minPoints, maxPoints } = SCORING_LIMITS;
const USUAL_SETTING = 6;

const presetTo = (points: number | string): ScoringRule | undefined =>
  PRESETS.find((preset) => preset.points === points);

export function RuleFields(): ReactElement {
  const { t } = useTranslation('scoreboard', { keyPrefix: 'setup' });
  const { log } = useScoreboard();
  const { points, cap, bestOf } = log.rule;
  const [customising, setCustomising] = useState(presetTo(points)?.cap !== cap);
  const custom = customising || presetTo(points)?.cap !== cap;
  const hasSetting = cap > points;

  const change = async (part: Partial<ScoringRule>): Promise<void> => {
    const rule = { ...log.rule, ...part, cap: Math.min(maxPoints, part.cap ?? cap) };
    if (canAdoptRule(log, rule)) changeMatch(() => ({ ...log, rule }));
    else await offerNewMatch(rule);
  };
  const choose = async (choice: number | string): Promise<void> => {
    const preset = presetTo(choice);
    setCustomising(!preset);
    if (preset && (custom || preset.points !== points)) await change({ ...preset, bestOf });
  };

  return (
    <Section title={t('rule')}>
      <Card>
        <Segments<number | string>
          label={t('points')}
          options={[
            ...PRESETS.map((preset) => ({
              value: preset.points,
              label: t('preset', { points: preset.points }),
            })),
            { value: 'custom', label: t('custom') },
          ]}
          value={custom ? 'custom' : points}
          onChange={choose}
        />
        {custom && (
          <>
            <Stepper
              label={t('points')}
              value={points}
              min={minPoints}
              max={maxPoints}
              onChange={(next) => change({ points: next, cap: next + cap - points })}
            />
            <SwitchRow
              flush
              title={t('setting')}
              checked={hasSetting}
              disabled={points === maxPoints}
              onChange={(on) =>
                change({ cap: on ? (presetTo(points)?.cap ?? points + USUAL_SETTING) : points })
              }
            />
            {hasSetting && (
              <Stepper
                label={t('cap')}
                value={cap}
                min={points + 1}
                max={maxPoints}
                onChange={(next) => change({ cap: next })}
              />
            )}
          </>
        )}
        <Text variant="small" tone="secondary">
          {t(hasSetting ? 'summary' : 'summaryNoSetting', {
            points,
            cap,
            level: points - 1,
            interval: intervalScore(log.rule),
          })}
        </Text>
        <Segments<ScoringRule['bestOf']>
          label={t('games')}
          options={[
            { value: 1, label: t('oneGame') },
            { value: 3, label: t('bestOfThree') },
          ]}
          value={bestOf}
          onChange={(next) => next !== bestOf && change({ bestOf: next })}
        />
      </Card>
    </Section>
  );
}
