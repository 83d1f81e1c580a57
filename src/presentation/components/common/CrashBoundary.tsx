import { useQueryClient } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { t } from '../../i18n';
import { useServices } from '../../providers/dependencies';
import { useIsOffline } from '../../store/connectivityStore';
import { Button } from './Button';
import { CenteredScreen } from './CenteredScreen';
import { EmptyState } from './EmptyState';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <CenteredScreen>
      <EmptyState
        icon={TriangleAlert}
        title={t('auth.crash.title')}
        message={t('auth.crash.message')}
      >
        <Button label={t('auth.crash.restart')} onPress={resetErrorBoundary} />
      </EmptyState>
    </CenteredScreen>
  );
}

/** Reports a rendering error, and offers to mount `children` again. */
export function CrashBoundary({ children }: PropsWithChildren) {
  const { crashReporter } = useServices();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();

  function reportCrash(error: unknown): void {
    crashReporter.reportError(
      error instanceof Error
        ? error
        : new Error(`Rendering threw a value of type ${typeof error}`),
    );
  }

  // Cached data can be the cause of the error, but offline it could not be fetched again.
  function discardCache(): void {
    if (!isOffline) {
      queryClient.removeQueries();
    }
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={reportCrash}
      onReset={discardCache}
    >
      {children}
    </ErrorBoundary>
  );
}
