import type { ReactElement } from 'react';
import { ThemeContext, usePreferredTheme } from '../../hooks/useTheme';
import { i18n } from '../../services/i18n';
import { ErrorState } from './ErrorState';
import { Stack } from './Layout';

/** What the error boundary shows. It needs no provider, since one of them may be what failed. */
export function CrashScreen({ onRetry }: { onRetry: () => unknown }): ReactElement {
  return (
    <ThemeContext value={usePreferredTheme()}>
      <Stack role="main" background="page" grow>
        <ErrorState
          title={i18n.t('crash.title')}
          message={i18n.t('crash.message')}
          onRetry={onRetry}
        />
      </Stack>
    </ThemeContext>
  );
}
