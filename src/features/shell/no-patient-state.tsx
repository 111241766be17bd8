import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export function NoPatientState(): ReactElement {
  return (
    <EmptyState
      icon="person"
      title="No patient open"
      message="Enter a patient ID to start a case, or open a saved one."
    >
      <Button label="Patient / Basic Data" onPress={() => router.replace('/patient')} />
      <Button
        label="Load Patient"
        variant="secondary"
        onPress={() => router.replace('/load-patient')}
      />
    </EmptyState>
  );
}
