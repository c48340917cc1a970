import { scaleLinear } from 'd3-scale';

import { splitIntoChords } from '../../../domain/geodesy/chords';
import { solveGeodesic } from '../../../domain/geodesy/geodesic';
import type { LatLon } from '../../../domain/geodesy/latLon';
import {
  computeDpPerNm,
  projectToWorld,
  TILE_SIZE_DP,
  unwrapWorldX,
  type Point,
} from '../../../domain/geodesy/mercator';
import { formatSvgPoints } from '../../../domain/loading/envelopeChartLayout';
import type { PlanLeg } from '../../../domain/plan/planStep';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import { type DocumentContext, t } from '../documentContext';
import type { Figure, FigureSize } from '../layout/documentContent';
import { MARKER_RADIUS, placeSketchMarkers } from './placeSketchMarkers';
import { renderLabel } from './renderLabel';

const PADDING = { x: 30, top: 18, bottom: 34 };
/** In world widths, about 0.2 NM. It gives a scale to a route whose points coincide. */
const MIN_WORLD_SPAN = 1e-5;
const SCALE_BAR_WIDTH_FRACTION = 0.3;

interface Projection {
  readonly unitsPerNm: number;
  readonly projectPosition: (position: LatLon) => Point;
}

function listLegPositions({ from, to }: PlanLeg): LatLon[] {
  return [...splitIntoChords({ from, to, ...solveGeodesic(from, to) }), to];
}

function computeRange(values: readonly number[]): { center: number; span: number } {
  const min = values.reduce((least, value) => Math.min(least, value));
  const max = values.reduce((greatest, value) => Math.max(greatest, value));
  return { center: (min + max) / 2, span: Math.max(max - min, MIN_WORLD_SPAN) };
}

/** Fits `path` to the figure in the map's projection, across the antimeridian too. */
function createProjection(path: readonly LatLon[], { width, height }: FigureSize): Projection {
  const points = path.map(projectToWorld);
  const referenceX = points[0]?.x ?? 0;
  const xRange = computeRange(points.map(({ x }) => unwrapWorldX(x, referenceX)));
  const yRange = computeRange(points.map(({ y }) => y));
  const plotHeight = height - PADDING.top - PADDING.bottom;
  const worldSize = Math.min((width - 2 * PADDING.x) / xRange.span, plotHeight / yRange.span);
  return {
    unitsPerNm: computeDpPerNm(yRange.center, Math.log2(worldSize / TILE_SIZE_DP)),
    projectPosition(position) {
      const { x, y } = projectToWorld(position);
      return {
        x: width / 2 + (unwrapWorldX(x, referenceX) - xRange.center) * worldSize,
        y: PADDING.top + plotHeight / 2 + (y - yRange.center) * worldSize,
      };
    },
  };
}

function renderScaleBar({ width, height }: FigureSize, unitsPerNm: number, context: DocumentContext): Markup {
  const unitsPerDisplayUnit = unitsPerNm / context.getUnit('distance').scale;
  const maxLength = (width * SCALE_BAR_WIDTH_FRACTION) / unitsPerDisplayUnit;
  const [, length = maxLength] = scaleLinear().domain([0, maxLength]).ticks(2);
  const barWidth = length * unitsPerDisplayUnit;
  const text = `${length} ${context.getUnitLabel('distance')}`;
  return renderMarkup`
    <path class="line" d="M10,${height - 15}v5h${barWidth}v-5"/>
    ${renderLabel({ text, x: barWidth + 15, y: height - 13, anchor: 'start' })}`;
}

function renderSketch(size: FigureSize, context: DocumentContext): Markup {
  const { legs, rows } = context.plan;
  const paths = legs.map((leg) => ({ isTransit: leg.kind === 'transit', positions: listLegPositions(leg) }));
  const track = paths.flatMap(({ positions }) => positions);
  const { projectPosition, unitsPerNm } = createProjection(track, size);
  const { markers, labels } = placeSketchMarkers(
    rows.map(({ waypoint, role }) => ({ ...projectPosition(waypoint), waypoint, isFlyOver: role === 'flyOver' })),
    track.map(projectPosition),
    { left: 2, top: 2, right: size.width - 2, bottom: size.height - PADDING.bottom / 2 },
  );
  return renderMarkup`
    ${paths.map(({ isTransit, positions }) => {
      const points = formatSvgPoints(positions.map(projectPosition));
      return renderMarkup`<polyline class="${isTransit ? 'track' : 'line'}" stroke-linecap="round" points="${points}"/>`;
    })}
    ${markers.map(({ x, y, isFlyOver }) => renderMarkup`<circle class="${isFlyOver && 'hollow'}" cx="${x}" cy="${y}" r="${MARKER_RADIUS}"/>`)}
    ${labels.map(renderLabel)}
    ${renderScaleBar(size, unitsPerNm, context)}`;
}

export function createRouteSketch(context: DocumentContext): Figure {
  return {
    title: t('figures.route'),
    subtitle: t('figures.routeLegend'),
    width: 3,
    renderDrawing: (size) => renderSketch(size, context),
  };
}
