import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getShareErrorMessage } from '@/features/shell/share-messages';
import { useSingleFlight } from '@/features/shell/use-single-flight';
import type { PrintOutcome } from '@/services/types';
import { useServices } from '@/state/hooks';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

const PRINT_ERROR_MESSAGES: Record<PrintOutcome, string | null> = {
  finished: null,
  cancelled: null,
  busy: 'The last print is still open. Try again in a minute, or use Share PDF.',
  failed: 'The report could not be printed. Try again, or use Share PDF.',
};

const PDF_ERROR_MESSAGE =
  'The PDF could not be created. Check that the phone has free storage, then try again.';

interface ReportActionsProps {
  html: string;
  fileName: string;
}

export function ReportActions({ html, fileName }: ReportActionsProps): ReactElement {
  const { printing, sharing } = useServices();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  // Each button has its own guard, so that a hung print leaves Share PDF usable.
  const printFlight = useSingleFlight();
  const shareFlight = useSingleFlight();

  function showError(message: string | null): void {
    if (message !== null) setErrorMessage(message);
  }

  async function printReport(): Promise<void> {
    setErrorMessage(null);
    showError(PRINT_ERROR_MESSAGES[await printing.printHtml(html)]);
  }

  async function shareReport(): Promise<void> {
    setErrorMessage(null);
    const uri = await printing.createPdf(html, fileName).catch(() => null);
    if (uri === null) showError(PDF_ERROR_MESSAGE);
    else showError(getShareErrorMessage(await sharing.shareFile(uri, 'pdf')));
  }

  return (
    <View className="gap-2.5">
      {errorMessage !== null && <Banner tone="warning" message={errorMessage} />}
      <View className="flex-row gap-2.5">
        <Button
          label="Print"
          icon="print"
          variant="secondary"
          className="grow"
          isLoading={printFlight.isRunning}
          onPress={() => printFlight.runTask(printReport)}
        />
        <Button
          label="Share PDF"
          icon="share"
          className="grow"
          isLoading={shareFlight.isRunning}
          onPress={() => shareFlight.runTask(shareReport)}
        />
      </View>
    </View>
  );
}
