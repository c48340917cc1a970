import type { Box } from '../../../domain/geodesy/mercator';
import { computeProfileGeometry, createObstaclePath } from '../../../domain/terrain/profileGeometry';
import type { PlotSpan } from '../../../domain/terrain/profileScales';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import { getRouteAnalysis, placeWaypointLabels } from '../../terrain';
import { type DocumentContext, t } from '../documentContext';
import type { Figure, FigureSize } from '../layout/documentContent';
import { estimateTextWidthPx, TEXT_STYLES } from '../layout/textMetrics';
import { renderGridLine, renderLabel } from './renderLabel';

const MARGIN = { left: 48, top: 10, right: 14, bottom: 24 };
const HATCH_SPACING = 8;

/** Diagonal lines as a path, because print engines rasterize an SVG pattern. */
function renderHatching({ x, width }: PlotSpan, { top, bottom }: Box): Markup {
  const height = bottom - top;
  const lines = Array.from({ length: Math.ceil((width + height) / HATCH_SPACING) }, (_, index) => {
    const offset = index * HATCH_SPACING;
    const [startX, endX] = [Math.max(0, offset - height), Math.min(width, offset)];
    return renderMarkup`M${x + startX},${top + offset - startX}L${x + endX},${top + offset - endX}`;
  });
  return renderMarkup`<path class="grid" d="${lines}"/>`;
}

function renderSpanLabels(text: string, spans: readonly PlotSpan[], y: number): Markup[] {
  const textWidth = estimateTextWidthPx(text, TEXT_STYLES.body);
  const { lineHeightPx: textHeight } = TEXT_STYLES.body;
  return spans
    .filter(({ width }) => width >= textWidth)
    .map(
      ({ x, width }) => renderMarkup`
        <rect class="blank" x="${x + (width - textWidth) / 2}" y="${y - textHeight / 2}" width="${textWidth}" height="${textHeight}"/>
        ${renderLabel({ text, x: x + width / 2, y })}`,
    );
}

function renderProfile({ width, height }: FigureSize, { plan, getUnit, formatFigure }: DocumentContext): Markup {
  const plot = { ...MARGIN, right: width - MARGIN.right, bottom: height - MARGIN.bottom };
  const geometry = computeProfileGeometry(getRouteAnalysis(plan).profile, plot, getUnit('altitude').scale);
  const { dots, labels } = placeWaypointLabels(geometry.waypoints, width, null);
  return renderMarkup`
    ${geometry.altitudeTicks.map(({ altFt, y }) => renderGridLine(formatFigure('altitude', altFt), y, plot))}
    <path class="light" d="${geometry.corridorPath}"/>
    <path class="dark" d="${geometry.groundPath}" fill-opacity="0.55"/>
    ${geometry.noDataSpans.map((span) => renderHatching(span, plot))}
    <path class="line" d="${createObstaclePath(geometry)}M${plot.left},${plot.bottom}H${plot.right}"/>
    <path class="dashed" d="${geometry.safeAltitudePath}"/>
    <path class="track" d="${geometry.flightPath}"/>
    <path class="line" d="${geometry.conflictFlightPath}" stroke-width="7" stroke-dasharray="1.5 4"/>
    ${dots.map(({ x, y }) => y !== null && renderMarkup`<circle class="hollow" cx="${x}" cy="${y}" r="3"/>`)}
    ${renderSpanLabels(t('terrain:search'), geometry.searchSpans, plot.bottom - 9)}
    ${renderSpanLabels(t('terrain:noTerrainData'), geometry.noDataSpans, plot.bottom - 26)}
    ${labels.map(({ text, x }) => renderLabel({ text, x, y: plot.bottom + 11, isName: true }))}`;
}

export function createProfileFigure(context: DocumentContext): Figure {
  return {
    title: t('figures.profile'),
    subtitle: t('figures.profileLegend', { unit: context.getUnitLabel('altitude') }),
    width: 5,
    renderDrawing: (size) => renderProfile(size, context),
  };
}
