import { roundDecimal } from '@/domain/rounding';

import { markup, type Markup } from './markup';
import { COLORS, CONTENT_WIDTH } from './report-styles';

export interface SeriesStyle {
  color: string;
  dashArray: string;
  /** Relative to the point. The markers nest, so that equal values all stay visible. */
  markerPath: string;
  markerFill: string;
}

export interface PlotSeries {
  style: SeriesStyle;
  /** One value per column, in mmHg. Null is a gap. */
  values: readonly (number | null)[];
}

/** The width left of the first column. */
export const AXIS_WIDTH = 76;

const PLOT_HEIGHT = 124;
const VERTICAL_PADDING = 9;
const MAX_INTERVAL_COUNT = 5;
const MIN_TICK_STEP = 10;
const LEGEND_WIDTH = 30;

function getTicks(maxValue: number): number[] {
  const step =
    MIN_TICK_STEP * Math.max(1, Math.ceil(maxValue / MAX_INTERVAL_COUNT / MIN_TICK_STEP));
  const intervalCount = Math.max(1, Math.ceil(maxValue / step));
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}

function getColumnX(index: number, columnCount: number): number {
  return roundDecimal(AXIS_WIDTH + ((index + 0.5) * (CONTENT_WIDTH - AXIS_WIDTH)) / columnCount, 1);
}

function getValueY(value: number, axisMax: number): number {
  const axisHeight = PLOT_HEIGHT - 2 * VERTICAL_PADDING;
  return roundDecimal(VERTICAL_PADDING + axisHeight * (1 - value / axisMax), 1);
}

function renderLine({ color, dashArray }: SeriesStyle, path: string): Markup {
  return markup`<path class="line" d="${path}" fill="none" stroke="${color}" stroke-width="1.8" stroke-dasharray="${dashArray}"/>`;
}

function renderMarker({ color, markerPath, markerFill }: SeriesStyle, point: string): Markup {
  return markup`<path class="marker" d="M${point}${markerPath}" fill="${markerFill}" stroke="${color}" stroke-width="1.4"/>`;
}

/** A line across a gap would suggest a measurement, so it starts again after each one. */
function getLinePath(points: readonly (string | null)[]): string {
  return points
    .map((point, index) => (point === null ? '' : `${points[index - 1] ? 'L' : 'M'}${point}`))
    .join('');
}

function renderTick(tick: number, axisMax: number): Markup {
  const y = getValueY(tick, axisMax);
  return markup`<path d="M${AXIS_WIDTH} ${y}H${CONTENT_WIDTH}" stroke="${COLORS.border}"/><text x="${AXIS_WIDTH - 8}" y="${y}" dy="3.5" text-anchor="end">${tick}</text>\n`;
}

export function renderLegendSample(style: SeriesStyle): Markup {
  return markup`<svg width="${LEGEND_WIDTH}" height="16" aria-hidden="true">${renderLine(style, `M0 8H${LEGEND_WIDTH}`)}${renderMarker(style, `${LEGEND_WIDTH / 2} 8`)}</svg>`;
}

export function renderPlot(seriesList: readonly PlotSeries[]): Markup {
  const ticks = getTicks(
    Math.max(...seriesList.flatMap(({ values }) => values.map((value) => value ?? 0))),
  );
  const axisMax = Math.max(...ticks);
  const layers = seriesList.map(({ style, values }) => ({
    style,
    points: values.map((value, index) =>
      value === null ? null : `${getColumnX(index, values.length)} ${getValueY(value, axisMax)}`,
    ),
  }));
  return markup`<svg class="plot" viewBox="0 0 ${CONTENT_WIDTH} ${PLOT_HEIGHT}" role="img" aria-label="Line chart of the table below">
${ticks.map((tick) => renderTick(tick, axisMax))}
${layers.map(({ style, points }) => renderLine(style, getLinePath(points)))}
${layers.map(({ style, points }) => points.map((point) => point && renderMarker(style, point)))}
</svg>`;
}
