import {
  buildEmptyCase,
  buildFourStageCase,
  buildThirtyStageCase,
} from '@test/fixtures/report-cases';
import { buildPatient, buildStage } from '@test/support/builders';
import { readReportSections } from '@test/support/report-text';
import fc from 'fast-check';

import { DEFAULT_THRESHOLD_SET } from '@/domain/preinstalled-sets';
import { DISCLAIMER, ROUNDING_RULE } from '@/domain/statements';

import { buildReportHtml, getReportFileName } from './report-html';

function buildPatientWithText(text) {
  return buildPatient({
    id: text,
    institution: text,
    thresholdSet: { ...DEFAULT_THRESHOLD_SET, id: 'own', name: text, studyParams: text },
    stages: ['rest', 'exercise'].map((type) => buildStage(type, { rap: 9 }, { label: text })),
  });
}

it('orders the sections', () => {
  expect(Object.keys(readReportSections(buildFourStageCase()))).toEqual([
    'Patient',
    'Thresholds: RESPONDER-HF',
    'Rest',
    'Legs Up',
    'Exercise 20 W',
    'Exercise 40 W',
    'Pressures by stage, mmHg',
    'Gradients',
  ]);
});

it('omits a stage without data', () => {
  expect(readReportSections(buildEmptyCase())).not.toHaveProperty('Rest');
});

it('refers to no external resource and has no script', () => {
  expect(buildReportHtml(buildFourStageCase())).not.toMatch(/src=|href=|url\(|@import|<script/);
});

it.each([buildEmptyCase, buildFourStageCase, buildThirtyStageCase])(
  'prints no raw absent value: %p',
  (buildCase) => {
    expect(buildReportHtml(buildCase())).not.toMatch(/undefined|null|NaN|Infinity|\[object/);
  },
);

describe('patient data', () => {
  it('lists the basic data', () => {
    expect(readReportSections(buildFourStageCase()).Patient.rows).toEqual([
      'Date of birth | 15 Mar 1954 (72 y)',
      'Sex | Female',
      'Weight | 84 kg',
      'Height | 164 cm',
      'BSA | 2.0 m² square-root, 1.9 m² power-law',
      'Patient on table | 09:12 (UTC+01:00)',
    ]);
  });

  it('adds kg and cm to lb and in', () => {
    const patient = buildPatient({
      weightValue: 180,
      weightUnit: 'lb',
      heightValue: 70,
      heightUnit: 'in',
    });
    expect(readReportSections(patient).Patient.text).toContain(
      'Weight 180 lb (81.6 kg) Height 70 in (177.8 cm)',
    );
  });

  it('shows the on-table time in the zone of the case', () => {
    const patient = { ...buildFourStageCase(), timeZone: 'America/St_Johns' };
    expect(readReportSections(patient).Patient.text).toContain('04:42 (UTC−03:30)');
  });
});

describe('threshold summary', () => {
  it('has one row per rule', () => {
    expect(readReportSections(buildFourStageCase())['Thresholds: RESPONDER-HF'].rows).toEqual([
      'Parameter | Value | Status',
      'Rest RAP | 9 mmHg | Within ≤ 14',
      'Rest CI | 2.4 L/min/m² | Within ≥ 2.0',
      'Exercise 40 W PCWP (V-W) | 27 mmHg | Within ≥ 25',
      'Exercise 40 W PCWP − RAP | 10 mmHg | Within ≥ 5',
      'Exercise 40 W PVR | 2.0 WU | Flagged, limit ≤ 1.7',
    ]);
  });

  it('keeps the limit of a value that is missing', () => {
    expect(readReportSections(buildEmptyCase())['Thresholds: RESPONDER-HF'].rows).toContain(
      'Rest RAP | — | Not evaluated, limit ≤ 14',
    );
  });

  it('marks an edited set', () => {
    const patient = buildPatient({ thresholdSet: { ...DEFAULT_THRESHOLD_SET, rules: [] } });
    expect(readReportSections(patient)['Thresholds: RESPONDER-HF (edited)'].text).toContain(
      'This set has no rules.',
    );
  });

  it('judges nothing without a set', () => {
    const html = buildReportHtml({ ...buildFourStageCase(), thresholdSet: null });
    expect(html).toContain('No threshold set is applied.');
    expect(html).not.toMatch(/Within|Flagged/);
  });
});

describe('footer', () => {
  it('has the statements, the clock offset and the versions', () => {
    const html = buildReportHtml(buildPatient(), { appVersion: '1.2.3', clockOffsetMs: -30_000 });
    expect(html).toContain(`${DISCLAIMER} ${ROUNDING_RULE}`);
    expect(html).toMatch(/Clock offset −0:30.*App version 1\.2\.3\. Constants version \d/);
  });

  it('omits an offset of zero', () => {
    expect(buildReportHtml(buildPatient(), { clockOffsetMs: 0 })).not.toContain('Clock offset');
  });
});

describe('text that the user entered', () => {
  it('is escaped', () => {
    expect(buildReportHtml(buildPatientWithText(`<b>A&B</b>"'`))).toContain(
      '<bdi>&lt;b&gt;A&amp;B&lt;/b&gt;&quot;&#39;</bdi>',
    );
  });

  it('never changes the tags of the document', () => {
    const extractTags = (text) => buildReportHtml(buildPatientWithText(text)).match(/<[^>]*>/g);
    const expectedTags = extractTags('A');
    const fragment = fc.constantFrom('<', '>', '"', '&', '</style>', '</title>', '<!--', '$&', 'א');
    fc.assert(
      fc.property(fc.string({ unit: fragment, minLength: 1 }), (text) => {
        expect(extractTags(text)).toEqual(expectedTags);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('is isolated from the load when it runs right to left', () => {
    const stage = buildStage('exercise', { wattLoad: 20, rap: 9 }, { label: 'מאמץ' });
    const html = buildReportHtml(buildPatient({ stages: [stage] }));
    expect(html).toContain('<bdi>מאמץ</bdi> 20 W');
    expect(html).not.toMatch(/(?<!<bdi>)מאמץ/);
  });
});

it('names the PDF by the sanitized ID and the local procedure date', () => {
  const patient = buildPatient({ id: '01/002', onTableAt: '2027-01-10T23:30:00.000Z' });
  expect(getReportFileName(patient)).toBe('01_002_2027-01-11.pdf');
});
