import { memo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKnownNames } from '../../hooks/records/useKnownNames';
import type { MatchFormInput, MatchFormOutput } from '../../services/records/matchForm';
import { SuggestingField } from '../records/SuggestingField';

interface PlayerFieldsProps {
  control: Control<MatchFormInput, unknown, MatchFormOutput>;
  inPairs: boolean;
}

const PLACES = ['partner', 'opponent', 'secondOpponent'] as const;

export const PlayerFields = memo(function PlayerFields({
  control,
  inPairs,
}: PlayerFieldsProps): ReactElement {
  const { t } = useTranslation('matches');
  const known = useKnownNames();
  const named = useWatch({ control, name: PLACES });
  if (!inPairs) {
    return (
      <SuggestingField
        control={control}
        name="opponent"
        label={t('opponent')}
        suggestions={known}
      />
    );
  }
  return (
    <>
      {PLACES.map((place, index) => (
        <SuggestingField
          key={place}
          control={control}
          name={place}
          label={t(`places.${place}`)}
          optional={place !== 'opponent'}
          suggestions={known.filter((name) => name === named[index] || !named.includes(name))}
        />
      ))}
    </>
  );
});
