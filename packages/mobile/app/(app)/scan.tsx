import { joinLinkRoute } from '@hanekumi/shared';
import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PastedLinkField } from '../../components/scan/PastedLinkField';
import { QrScanner } from '../../components/scan/QrScanner';
import { Notice, Screen } from '../../components/ui';
import { goBack } from '../../services/goBack';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation('invites');
  const [foreignCode, setForeignCode] = useState(false);
  // The camera reports the same code on every frame until the screen has gone.
  const followed = useRef(false);

  function follow(text: string): boolean {
    const route = joinLinkRoute(text);
    if (route && !followed.current) {
      followed.current = true;
      // `route` is in the root stack, where `replace` would discard every signed-in screen.
      goBack();
      router.push(route);
    }
    return route !== null;
  }

  return (
    <Screen title={t('scan.title')} width="narrow">
      <QrScanner onScan={(text) => setForeignCode(!follow(text))} />
      {foreignCode && <Notice tone="caution" message={t('scan.foreignCode')} />}
      <PastedLinkField onOpen={follow} />
    </Screen>
  );
}
