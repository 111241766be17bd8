import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { duplicateSet } from '@/domain/set-draft';
import type { ThresholdSet } from '@/domain/types';
import { AppScreen } from '@/features/shell/app-screen';
import type { AppState } from '@/state/app-state';
import { useAppState } from '@/state/hooks';
import { findThresholdSet } from '@/state/preferences';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

import { SetEditor } from './set-editor';

/** `id` edits a stored set, `copyOf` duplicates one, and neither starts an empty set. */
type EditorParams = Partial<Record<'id' | 'copyOf', string>>;

function resolveSet(
  { preferences, services }: AppState,
  { id, copyOf }: EditorParams,
): ThresholdSet | undefined {
  const state = preferences.store.getState();
  if (id !== undefined) return findThresholdSet(state, id);
  if (copyOf === undefined)
    return { id: services.createUid(), name: '', studyParams: '', rules: [] };
  const sourceSet = findThresholdSet(state, copyOf);
  return sourceSet && duplicateSet(sourceSet, services.createUid(), state.thresholdSets);
}

export function SetEditorScreen(): ReactElement {
  const appState = useAppState();
  const params = useLocalSearchParams<EditorParams>();
  // Resolved once, so that the screen keeps its content while it closes after a deletion.
  const [originalSet] = useState(() => resolveSet(appState, params));
  if (originalSet) return <SetEditor originalSet={originalSet} isNew={params.id === undefined} />;
  return (
    <AppScreen title="Edit set">
      <EmptyState
        icon="sliders"
        title="Set not found"
        message="This threshold set is not on this phone."
      >
        <Button label="Show all sets" onPress={() => router.dismissTo('/thresholds')} />
      </EmptyState>
    </AppScreen>
  );
}
