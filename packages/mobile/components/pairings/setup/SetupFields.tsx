import {
  isAboutHalfResting,
  PAIRING_LIMITS,
  PAIRING_MODES,
  type PairingParticipant,
} from '@hanekumi/shared';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Field, Segments, Stepper, SwitchRow } from '../../ui';
import { ConstraintList } from './ConstraintList';
import { ParticipantsSection } from './ParticipantsSection';
import type { SetupProps } from './setupProps';

interface SetupFieldsProps extends SetupProps {
  knownPlayers: PairingParticipant[];
  /** The first round that the setup applies to. */
  firstRoundIndex?: number;
}

export function SetupFields({ firstRoundIndex = 0, ...props }: SetupFieldsProps): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const { setup, onChange } = props;
  return (
    <>
      <Card>
        <Stepper
          label={t('courts')}
          min={1}
          max={PAIRING_LIMITS.courts}
          value={setup.courts}
          onChange={(courts) => onChange({ ...setup, courts })}
        />
        <Stepper
          label={t('rounds')}
          min={firstRoundIndex + 1}
          max={PAIRING_LIMITS.rounds}
          value={setup.rounds}
          onChange={(rounds) => onChange({ ...setup, rounds })}
        />
        <Field hideLabel label={t('mode')} hint={t(`modeHints.${setup.mode}`)}>
          <Segments
            label={t('mode')}
            options={PAIRING_MODES.map((value) => ({ value, label: t(`modes.${value}`) }))}
            value={setup.mode}
            onChange={(mode) => onChange({ ...setup, mode })}
          />
        </Field>
        {isAboutHalfResting(setup) && (
          <SwitchRow
            flush
            title={t('mayRestTwice.title')}
            subtitle={t('mayRestTwice.hint')}
            checked={setup.mayRestTwice}
            onChange={(mayRestTwice) => onChange({ ...setup, mayRestTwice })}
          />
        )}
      </Card>
      <ParticipantsSection {...props} firstRoundIndex={firstRoundIndex} />
      <ConstraintList setup={setup} onChange={onChange} />
    </>
  );
}
