import { buildFourStageCase } from '@test/fixtures/report-cases';
import { buildPatient, buildStage } from '@test/support/builders';
import { readReportSections } from '@test/support/report-text';

const TITLE = 'Pressures by stage, mmHg';

/** Charts one stage per RAP value, and returns the RAP line with its points and the axis ticks. */
function plotRap(...values) {
  const stages = values.map((rap) => buildStage('other', { rap, hr: 70 }));
  const { html, rows, text } = readReportSections(buildPatient({ stages }))[TITLE];
  const plot = html.match(/<svg class="plot".*?<\/svg>/s)?.[0] ?? '';
  const line = [...plot.matchAll(/class="line" d="([^"]*)"/g)].at(-1)?.[1] ?? '';
  const ticks = [...plot.matchAll(/y="([\d.]+)" dy[^>]*>(\d+)</g)];
  return {
    rows,
    text,
    commands: line.replace(/[^ML]/g, ''),
    pointYs: [...line.matchAll(/ ([\d.]+)/g)].map((match) => Number(match[1])),
    tickYs: Object.fromEntries(ticks.map(([, y, tick]) => [tick, Number(y)])),
    markerCount: plot.split('class="marker"').length - 1,
  };
}

it('lists the charted values by stage', () => {
  expect(readReportSections(buildFourStageCase())[TITLE].rows).toEqual([
    ' | Rest | Legs Up | Exercise 20 W | Exercise 40 W',
    'mPAP | 22 | 26 | 34 | 42',
    'PCWP | 14 | 19 | 24 | 27',
    'RAP | 9 | 11 | 15 | 17',
  ]);
});

it('puts each point at the height of its tick', () => {
  const { pointYs, tickYs } = plotRap(0, 60, 150);
  expect(pointYs).toEqual([tickYs[0], tickYs[60], tickYs[150]]);
  expect(tickYs[150]).toBeLessThan(tickYs[0]);
});

it('draws a single stage as a marker', () => {
  expect(plotRap(9)).toMatchObject({ commands: 'M', markerCount: 1 });
});

it('breaks the line at a gap', () => {
  const { commands, rows } = plotRap(9, 10, null, 12, 13);
  expect(commands).toBe('MLML');
  expect(rows).toContain('RAP | 9 | 10 | — | 12 | 13');
});

it('has an axis when every value is zero', () => {
  const { pointYs, tickYs } = plotRap(0, 0);
  expect(Object.keys(tickYs)).toEqual(['0', '10']);
  expect(pointYs).toEqual([tickYs[0], tickYs[0]]);
});

it('says that there is nothing to chart', () => {
  expect(plotRap(null).text).toContain('No RAP, PCWP or mPAP to chart.');
});
