import { PARAMETERS } from '@/domain/parameters';
import { getReading } from '@/domain/readings';
import { formatNumber, roundDecimal } from '@/domain/rounding';
import { getStageTitle } from '@/domain/stage';
import type { Patient, Stage } from '@/domain/types';

import { markup, type Markup } from './markup';
import {
  AXIS_WIDTH,
  type PlotSeries,
  renderLegendSample,
  renderPlot,
  type SeriesStyle,
} from './pressure-plot';
import { COLORS, CONTENT_WIDTH } from './report-styles';
import { renderDetails, renderSection } from './section';
import { renderStageTitle } from './stage-title';

const TITLE = 'Pressures by stage, mmHg';
const SERIES_KEYS = ['mpap', 'pcwp', 'rap'] as const;

/** Above this count, the stage titles are set vertically. */
const MAX_WIDE_COLUMN_COUNT = 10;

const SERIES_STYLES: Record<(typeof SERIES_KEYS)[number], SeriesStyle> = {
  mpap: {
    color: COLORS.primary,
    dashArray: 'none',
    markerPath: 'm-5.5 0a5.5 5.5 0 1 0 11 0a5.5 5.5 0 1 0-11 0',
    markerFill: COLORS.primaryBackground,
  },
  pcwp: {
    color: COLORS.text,
    dashArray: '6 3',
    markerPath: 'm-3.5-3.5h7v7h-7z',
    markerFill: COLORS.surface,
  },
  rap: {
    color: COLORS.textMuted,
    dashArray: '2 3',
    markerPath: 'm0-2.5l2.5 2.5-2.5 2.5-2.5-2.5z',
    markerFill: COLORS.textMuted,
  },
};

function renderSeriesRow({ label, style, values }: PlotSeries & { label: string }): Markup {
  const cells = values.map((value) => markup` <td>${formatNumber(value)}</td>`);
  return markup`<tr style="color: ${style.color}"><th scope="row">${renderLegendSample(style)}${label}</th>${cells}</tr>\n`;
}

/** The figures stand in a table under the points, where close values cannot cover each other. */
export function renderChartSection(patient: Patient, stages: readonly Stage[]): Markup {
  const seriesList = SERIES_KEYS.map((key) => ({
    label: PARAMETERS[key].label,
    style: SERIES_STYLES[key],
    values: stages.map((stage) => getReading(patient, stage, key).value),
  }));
  if (seriesList.every(({ values }) => values.every((value) => value === null))) {
    return renderSection(patient, TITLE, renderDetails('No RAP, PCWP or mPAP to chart.'));
  }
  const densityClass = stages.length > MAX_WIDE_COLUMN_COUNT ? 'dense' : 'wide';
  const axisPercent = roundDecimal((100 * AXIS_WIDTH) / CONTENT_WIDTH, 2);
  const titles = stages.map(
    (stage) => markup` <th><span>${renderStageTitle(getStageTitle(stage))}</span></th>`,
  );
  const table = markup`<table class="plot-values ${densityClass}">
<thead><tr><td style="width: ${axisPercent}%"></td>${titles}</tr></thead>
${seriesList.map(renderSeriesRow)}</table>`;
  return renderSection(patient, TITLE, [renderPlot(seriesList), table]);
}
