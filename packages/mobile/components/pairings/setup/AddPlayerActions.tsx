import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Row, Sheet } from '../../ui';
import { GuestForm } from './GuestForm';
import { KnownPlayerPicker } from './KnownPlayerPicker';
import { PasteNamesForm } from './PasteNamesForm';
import type { AddPlayersProps } from './setupProps';

const METHODS = [
  { name: 'picker', icon: 'account-check-outline', Content: KnownPlayerPicker },
  { name: 'guest', icon: 'account-plus-outline', Content: GuestForm },
  { name: 'paste', icon: 'content-paste', Content: PasteNamesForm },
] as const;

export function AddPlayerActions(props: Omit<AddPlayersProps, 'onDone'>): ReactElement {
  const { t } = useTranslation('pairingSetup');
  const [openMethod, setOpenMethod] = useState<(typeof METHODS)[number] | null>(null);
  const closeSheet = (): void => setOpenMethod(null);
  return (
    <Row wrap style={{ rowGap: 0 }}>
      {METHODS.map((method) => (
        <Chip
          key={method.name}
          icon={method.icon}
          label={t(`${method.name}.title`)}
          onPress={() => setOpenMethod(method)}
        />
      ))}
      <Sheet
        title={openMethod ? t(`${openMethod.name}.title`) : ''}
        tall={openMethod?.name !== 'guest'}
        open={openMethod !== null}
        onClose={closeSheet}
      >
        {openMethod && <openMethod.Content {...props} onDone={closeSheet} />}
      </Sheet>
    </Row>
  );
}
