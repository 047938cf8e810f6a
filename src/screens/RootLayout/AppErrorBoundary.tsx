import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StatusView } from '../../components/StatusView';
import { useAppDispatch } from '../../store/hooks';
import { reportFailure } from '../../store/report-failure';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <StatusView
        icon="alert-circle-outline"
        isError
        title="Something went wrong"
        advice="Chatfolio could not show this screen. Your files and imported chats are safe."
      >
        <Button label="Go to Library" onPress={resetErrorBoundary} />
      </StatusView>
    </Screen>
  );
}

export function AppErrorBoundary({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => dispatch(reportFailure('render', error))}>
      {children}
    </ErrorBoundary>
  );
}
