import type { ReactElement } from 'react';
import { AccountProvider } from '../components/accounts/AccountProvider';
import { FirstProfile } from '../components/accounts/FirstProfile';

export default function WelcomeScreen(): ReactElement {
  return (
    <AccountProvider>
      <FirstProfile />
    </AccountProvider>
  );
}
