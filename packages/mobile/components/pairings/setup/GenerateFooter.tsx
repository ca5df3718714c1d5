import {
  findPartnerlessPlayer,
  PAIRING_LIMITS,
  roundShape,
  type NightSetup,
} from '@hanekumi/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '../../ui';
import { EngineProgress } from '../EngineProgress';

interface GenerateFooterProps {
  setup: NightSetup;
  label: string;
  isRunning: boolean;
  /** Called only for a valid setup. */
  onGenerate: () => unknown;
}

export function GenerateFooter({
  setup,
  label,
  isRunning,
  onGenerate,
}: GenerateFooterProps): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  function getError(): string | undefined {
    const { fewestPlayers, players, rests } = PAIRING_LIMITS;
    if (setup.participants.length < fewestPlayers) return t('errors.tooFewPlayers');
    if (setup.participants.length > players) return t('errors.tooManyPlayers', { limit: players });
    return setup.rests.length > rests ? t('errors.tooManyRests', { limit: rests }) : undefined;
  }

  function getSummary(): string {
    const { courts, playing, resting } = roundShape(setup);
    const summary = t('summary', { playing, resting });
    const unusedCount = setup.courts - courts;
    return unusedCount > 0 ? `${summary} · ${t('unusedCourts', { count: unusedCount })}` : summary;
  }

  const error = getError();
  const isErrorShown = wasSubmitted && error !== undefined;
  const partnerlessPlayer = findPartnerlessPlayer(setup);
  return (
    <>
      {partnerlessPlayer && (
        <Notice tone="caution" message={t('partnerless', { name: partnerlessPlayer.name })} />
      )}
      {isRunning ? (
        <EngineProgress />
      ) : (
        <Text
          variant="label"
          align="center"
          tone={isErrorShown ? 'danger' : 'secondary'}
          role={isErrorShown ? 'alert' : undefined}
        >
          {error ?? getSummary()}
        </Text>
      )}
      <Button
        icon="shuffle-variant"
        label={label}
        busy={isRunning}
        onPress={error ? () => setWasSubmitted(true) : onGenerate}
      />
    </>
  );
}
