import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** The stores live above the router, so the open patient outlasts a rendering error. */
export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <EmptyState
        icon="warning"
        isWarning
        title="Something went wrong"
        message="This screen could not be shown. Your case is intact, and its timers are still running."
      >
        <Button label="Back to the app" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
