import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { findPreinstalledSet, isSetEdited } from '@/domain/preinstalled-sets';
import {
  createSetDraft,
  getValidRules,
  parseSetDraft,
  type SetDraft,
  type SetDraftResult,
} from '@/domain/set-draft';
import type { ThresholdSet } from '@/domain/types';
import { AppScreen } from '@/features/shell/app-screen';
import { navigateBack } from '@/features/shell/navigation';
import { useLeaveGuard } from '@/features/shell/use-leave-guard';
import { useSingleFlight } from '@/features/shell/use-single-flight';
import { useAppState, usePreferences } from '@/state/hooks';
import { Button } from '@/ui/button';
import { HeaderButton } from '@/ui/header-button';
import { InlineMessage } from '@/ui/inline-message';
import { useSheets } from '@/ui/sheets';

import { NameCard } from './name-card';
import { RulesCard } from './rules-card';
import { deleteSet, restoreSet, reviewStudyParams, saveSet } from './set-actions';
import { StudyParamsCard } from './study-params-card';

interface SetEditorProps {
  originalSet: ThresholdSet;
  /** True if `originalSet` is not stored yet. */
  isNew: boolean;
}

function formatRefusal(result: SetDraftResult): string | null {
  if (result.kind === 'valid') return null;
  return `Not saved. Check ${result.kind === 'invalidName' ? 'the name' : 'the unfinished rule'}.`;
}

export function SetEditor({ originalSet, isNew }: SetEditorProps): ReactElement {
  const appState = useAppState();
  const sheets = useSheets();
  const { runTask } = useSingleFlight();
  const storedSets = usePreferences((state) => state.thresholdSets);
  const [initialDraft] = useState(() => createSetDraft(originalSet, appState.services.createUid));
  const [draft, setDraft] = useState(initialDraft);
  const [expandedUid, setExpandedUid] = useState<string | null>(null);
  const [refusedSaveCount, setRefusedSaveCount] = useState(0);
  // The rules as they were when the study parameters were last typed.
  const [describedRules, setDescribedRules] = useState(originalSet.rules);
  const result = parseSetDraft(draft, storedSets);
  const refusal = refusedSaveCount > 0 ? formatRefusal(result) : null;
  const publishedSet = findPreinstalledSet(originalSet.id)?.thresholdSet;

  function updateDraft(changes: Partial<SetDraft>): void {
    setDraft((current) => ({ ...current, ...changes }));
  }

  async function saveEdits(): Promise<boolean> {
    if (result.kind !== 'valid') {
      setExpandedUid(
        result.kind === 'invalidRule' ? (draft.rules[result.ruleIndex]?.uid ?? null) : null,
      );
      setRefusedSaveCount((count) => count + 1);
      return false;
    }
    const reviewedSet = await reviewStudyParams(sheets, result.thresholdSet, describedRules);
    if (reviewedSet !== null) await saveSet(appState, sheets, reviewedSet);
    return reviewedSet !== null;
  }

  const hasUnsavedEdits = JSON.stringify(draft) !== JSON.stringify(initialDraft);
  const leaveWithoutQuestion = useLeaveGuard({ hasUnsavedEdits, saveEdits });

  async function runAndLeave(action: () => Promise<boolean>): Promise<void> {
    if (await runTask(action)) leaveWithoutQuestion(navigateBack);
  }

  const duplicateButton = !isNew && (
    <HeaderButton
      label="Duplicate"
      icon="copy"
      onPress={() => router.replace({ pathname: '/threshold-set', params: { copyOf: draft.id } })}
    />
  );
  const footer = (
    <View className="gap-2">
      {refusal !== null && <InlineMessage message={refusal} />}
      <Button label="Save set" onPress={() => runAndLeave(saveEdits)} />
    </View>
  );
  return (
    <AppScreen
      title={isNew ? 'New set' : 'Edit set'}
      headerAction={duplicateButton}
      footer={footer}
    >
      <NameCard
        draft={draft}
        errorMessage={refusedSaveCount > 0 && result.kind === 'invalidName' ? result.message : null}
        refusedSaveCount={refusedSaveCount}
        onChange={(name) => updateDraft({ name })}
      />
      <RulesCard
        rules={draft.rules}
        expandedUid={expandedUid}
        refusedSaveCount={refusedSaveCount}
        onExpand={setExpandedUid}
        onChange={(rules) => updateDraft({ rules })}
      />
      <StudyParamsCard
        draft={draft}
        onChange={(customStudyParams) => {
          updateDraft({ customStudyParams });
          setDescribedRules(getValidRules(draft));
        }}
      />
      {publishedSet && isSetEdited(originalSet) && (
        <Button
          label="Restore published set"
          icon="undo"
          variant="destructive"
          size="medium"
          onPress={() => runAndLeave(() => restoreSet(appState, sheets, publishedSet))}
        />
      )}
      {!publishedSet && !isNew && (
        <Button
          label="Delete set"
          icon="trash"
          variant="destructive"
          size="medium"
          onPress={() => runAndLeave(() => deleteSet(appState, sheets, originalSet))}
        />
      )}
    </AppScreen>
  );
}
