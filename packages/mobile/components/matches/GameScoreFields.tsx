import { matchOutcome, MAX_RECORDED_GAMES } from '@hanekumi/shared';
import { memo, type ReactElement } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../constants/tokens';
import { useIsLargeText } from '../../hooks/useFontScale';
import {
  BLANK_GAME,
  filledScores,
  type MatchFormInput,
  type MatchFormOutput,
} from '../../services/records/matchForm';
import { FormNumberField } from '../form';
import { Button, Card, IconButton, Row, Tag, Text } from '../ui';
import { outcomeTones } from './MatchRow';

const SIDES = ['mine', 'theirs'] as const;

const GAME_LABEL_WIDTH = '24%';

const styles = StyleSheet.create({
  game: { width: GAME_LABEL_WIDTH, paddingTop: space.lg, flexShrink: 0 },
  points: { textAlign: 'center' },
});

export const GameScoreFields = memo(function GameScoreFields({
  control,
}: {
  control: Control<MatchFormInput, unknown, MatchFormOutput>;
}): ReactElement {
  const { t } = useTranslation('matches');
  const { fields, append, remove } = useFieldArray({ control, name: 'games' });
  const outcome = matchOutcome(filledScores(useWatch({ control, name: 'games' })));
  const isLargeText = useIsLargeText();
  const canRemoveGame = fields.length > 1;

  return (
    <Card gap="sm">
      <Row aria-live="polite">
        <Text variant="strong" grow>
          {t('scores')}
        </Text>
        {outcome && <Tag label={t(`outcomes.${outcome}`)} tone={outcomeTones[outcome]} />}
      </Row>
      <Row aria-hidden>
        <View style={{ width: GAME_LABEL_WIDTH }} />
        {SIDES.map((side) => (
          <Text key={side} variant="label" tone="secondary" align="center" grow>
            {t(`sides.${side}`)}
          </Text>
        ))}
        {canRemoveGame && <View style={{ width: TOUCH_TARGET }} />}
      </Row>
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <Text variant="label" tone="secondary" digits style={styles.game}>
            {isLargeText ? index + 1 : t('game', { number: index + 1 })}
          </Text>
          {SIDES.map((side) => (
            <FormNumberField
              key={side}
              control={control}
              name={`games.${index}.${side}`}
              label={t(`pointsInGame.${side}`, { number: index + 1 })}
              style={styles.points}
              hideLabel
              grow
            />
          ))}
          {canRemoveGame && (
            <IconButton
              icon="close"
              label={t('removeGame', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </Row>
      ))}
      {fields.length < MAX_RECORDED_GAMES && (
        <Button
          label={t('addGame')}
          icon="plus"
          variant="tinted"
          compact
          onPress={() => append(BLANK_GAME)}
        />
      )}
    </Card>
  );
});
