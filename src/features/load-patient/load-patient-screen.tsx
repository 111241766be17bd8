import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppScreen } from '@/features/shell/app-screen';
import { useAppState } from '@/state/hooks';
import type { PatientListState } from '@/state/patient-list';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header-button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';
import { SearchField } from '@/ui/search-field';

import { PatientRows } from './patient-rows';
import { useFileActions } from './use-file-actions';
import { usePatientList } from './use-patient-list';

function NoRowsState({ status }: Pick<PatientListState, 'status'>): ReactElement {
  const { patientList } = useAppState();
  if (status === 'loading') return <LoadingState message="Loading saved patients" />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon="warning"
        isWarning
        title="The list could not be loaded"
        message="The phone’s storage could not be opened. Nothing was changed or deleted."
      >
        <Button label="Try again" onPress={patientList.refresh} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="folder"
      title="No saved patients"
      message="Saved cases appear here. Start one, or import a case from another phone."
    >
      <Button label="Patient / Basic Data" onPress={() => router.replace('/patient')} />
    </EmptyState>
  );
}

export function LoadPatientScreen(): ReactElement {
  const [query, setQuery] = useState('');
  const { status, entries, isSearchPending } = usePatientList(query.trim() !== '');
  const { failure, dismissFailure, startImport, ...rowActions } = useFileActions();
  const hasRows = status === 'ready' && entries.length > 0;

  const importButton = <HeaderButton label="Import" icon="import" onPress={startImport} />;
  const failureBanner = failure && (
    <Banner tone="warning" {...failure} action={{ label: 'Dismiss', onPress: dismissFailure }} />
  );

  // In the footer, the banner moves no row under a finger that taps twice.
  return (
    <AppScreen
      title="Load Patient"
      headerAction={importButton}
      footer={failureBanner}
      isScrollable={!hasRows}
    >
      {hasRows ? (
        <>
          <View className="px-screen pb-1.5 pt-section">
            <SearchField label="Search patient ID" text={query} onChangeText={setQuery} />
          </View>
          <PatientRows
            entries={entries}
            query={query}
            isSearchPending={isSearchPending}
            actions={rowActions}
          />
        </>
      ) : (
        <NoRowsState status={status} />
      )}
    </AppScreen>
  );
}
