import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { hasStageData } from '@/domain/stage';
import type { Patient } from '@/domain/types';
import { AppScreen } from '@/features/shell/app-screen';
import { useShowCalculator } from '@/features/shell/navigation';
import { NoPatientState } from '@/features/shell/no-patient-state';
import { buildReportHtml, getReportFileName } from '@/report/report-html';
import { usePreferences, useServices, useSession } from '@/state/hooks';
import { Banner } from '@/ui/banner';
import { Text } from '@/ui/text';

import { ReportActions } from './report-actions';
import { ReportPreview } from './report-preview';

const TITLE = 'Report';

function PatientReport({ patient }: { patient: Patient }): ReactElement {
  const { appVersion } = useServices();
  const clockOffsetMs = usePreferences(({ settings }) => settings.clockOffsetMs);
  const showCalculator = useShowCalculator();
  const html = useMemo(
    () => buildReportHtml(patient, { appVersion, clockOffsetMs }),
    [patient, appVersion, clockOffsetMs],
  );
  return (
    <AppScreen
      title={TITLE}
      headerAction={
        <Text variant="meta" color="textMuted">
          A4 · Pinch to zoom
        </Text>
      }
      isScrollable={false}
      footer={<ReportActions html={html} fileName={getReportFileName(patient)} />}
    >
      <View className="flex-1 gap-2.5 p-2.5">
        {!patient.stages.some(hasStageData) && (
          <Banner
            title="No measurements yet"
            message="The report has only the patient’s data."
            action={{ label: 'Calculator', onPress: showCalculator }}
          />
        )}
        <ReportPreview html={html} />
      </View>
    </AppScreen>
  );
}

export function ReportScreen(): ReactElement {
  const patient = useSession((state) => state.patient);
  if (patient !== null) return <PatientReport patient={patient} />;
  return (
    <AppScreen title={TITLE}>
      <NoPatientState />
    </AppScreen>
  );
}
