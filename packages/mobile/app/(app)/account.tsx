import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionSection } from '../../components/privacy/DeletionSection';
import { ExportSection } from '../../components/privacy/ExportSection';
import { Screen } from '../../components/ui';
import { useAccount } from '../../store/session';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation('privacy');
  const { email, displayName } = useAccount();
  return (
    <Screen title={t('title')} subtitle={email ?? displayName}>
      <ExportSection />
      <DeletionSection />
    </Screen>
  );
}
