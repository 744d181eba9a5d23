import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, illustrations, StateMessage } from '../../../design-system';
import { useDependencies } from '../../../hooks/useDependencies';
import { Screen } from '../../elements/Screen';

/** The store is outside this boundary, so the cart and the outbox outlast a crash. */
export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { crashReporter } = useDependencies();
  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onError={error => crashReporter.report(error)}>
      {children}
    </ErrorBoundary>
  );
}

function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        illustration={illustrations.toolbox}
        title={t('startup.crashTitle')}
        message={t('startup.crashMessage')}
      >
        <Button label={t('startup.reopen')} onPress={resetErrorBoundary} />
      </StateMessage>
    </Screen>
  );
}
