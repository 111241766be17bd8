import { buildBoundaryCase, buildEmptyCase, buildFourStageCase } from '@test/fixtures/report-cases';

import { openApp, tap } from '../support/app';

async function openReport(page, patient) {
  await openApp(page, { route: '/report', patient });
  await page.getByTitle('Report preview').waitFor();
  await page.getByText('Preparing the report').waitFor({ state: 'hidden' });
}

export const states = {
  'report-no-patient': (page) => openApp(page, { route: '/report' }),
  'report-no-measurements': (page) => openReport(page, buildEmptyCase()),
  'report-four-stages': (page) => openReport(page, buildFourStageCase()),
  'report-long-text': (page) => openReport(page, buildBoundaryCase()),
  'report-pdf-failed': async (page) => {
    await openReport(page, buildFourStageCase());
    await page.evaluate(() => {
      URL.createObjectURL = () => {
        throw new Error('createObjectURL is disabled');
      };
    });
    await tap(page, 'Share PDF');
    await page.getByText('The PDF could not be created').waitFor();
  },
};
