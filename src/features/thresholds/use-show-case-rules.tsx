import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { getSetDisplayName } from '@/domain/preinstalled-sets';
import { getThresholdSummary } from '@/domain/threshold-summary';
import type { Patient, ThresholdSet } from '@/domain/types';
import { getOpenPatient, useAppState } from '@/state/hooks';
import { getActiveThresholdSet } from '@/state/preferences';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { useSheets } from '@/ui/sheets';
import { Text } from '@/ui/text';

import { applySetToOpenCase, isSetApplied } from './apply-set';
import { CaseRuleRow } from './case-rule-row';

interface CaseRulesProps {
  patient: Patient;
  activeSet: ThresholdSet;
  onApply(): void;
}

function CaseRules({ patient, activeSet, onApply }: CaseRulesProps): ReactElement {
  const rows = getThresholdSummary(patient);
  const studyParams = patient.thresholdSet?.studyParams ?? '';
  const activeName = getSetDisplayName(activeSet);
  const differenceMessage =
    patient.thresholdSetId === activeSet.id
      ? 'This case has a different version of the active set.'
      : `The active set is ${activeName}. This case keeps its own set until you apply it.`;
  return (
    <>
      {studyParams !== '' && (
        <Text variant="meta" color="textMuted">
          {studyParams}
        </Text>
      )}
      <View>
        {rows.map((row, index) => (
          <Fragment key={index}>
            <Divider />
            <CaseRuleRow {...row} />
          </Fragment>
        ))}
        {rows.length === 0 && <Text color="textMuted">No rule applies to this case.</Text>}
      </View>
      {!isSetApplied(patient, activeSet) && (
        <>
          <Banner message={differenceMessage} />
          <Button label={`Apply ${activeName}`} onPress={onApply} />
        </>
      )}
    </>
  );
}

/** Returns a function that shows the open case's rules in a sheet, each with its status. */
export function useShowCaseRules(): () => void {
  const appState = useAppState();
  const sheets = useSheets();

  async function showCaseRules(): Promise<void> {
    const patient = getOpenPatient(appState);
    if (!patient?.thresholdSet) return;
    const activeSet = getActiveThresholdSet(appState.preferences.store.getState());
    const shouldApply = await sheets.showSheet<true>(
      getSetDisplayName(patient.thresholdSet),
      (close) => <CaseRules patient={patient} activeSet={activeSet} onApply={() => close(true)} />,
    );
    if (shouldApply) applySetToOpenCase(appState, activeSet);
  }

  return () => void showCaseRules();
}
