import { scaleLinear } from 'd3-scale';

import type { TypeModel } from '../aircraft/typeModel';
import { convertToDisplay, getDisplayUnit, type DisplayUnit } from '../units/displayUnit';
import { formatNumber } from '../units/formatNumber';
import type { UnitPreferences } from '../units/unitPreferences';
import type { Balance } from './assessBalance';
import { getEnvelopePolygon, getLateralPolygon, type PolygonPoint } from './envelopePolygon';
import { isOutsideEnvelope, type EnvelopeAxis, type EnvelopeTrace } from './envelopeTrace';

const MARGIN = { left: 48, right: 8, top: 6, bottom: 24 };
const DOMAIN_PADDING_FRACTION = { x: 0.14, y: 0.07 };
const TICK_SPACING = { x: 80, y: 55 };
const LABEL = { width: 58, height: 13, offset: 9 };

export type EnvelopeModel = Pick<TypeModel, 'envelope' | 'lateralEnvelope'>;
export type EnvelopeLabelRole = 'takeOff' | 'landing' | 'zeroFuel';

export interface EnvelopeChartInput extends EnvelopeTrace {
  readonly selectedPoint?: Balance | null;
  readonly model: EnvelopeModel;
  readonly axis: EnvelopeAxis;
  readonly units: UnitPreferences;
  readonly width: number;
  readonly height: number;
}

export interface ChartAxis {
  readonly unit: DisplayUnit;
  readonly ticks: readonly { readonly position: number; readonly text: string }[];
}

export interface EnvelopeLabel extends PolygonPoint {
  readonly role: EnvelopeLabelRole;
  readonly anchor: 'start' | 'end';
}

/** Positions are in the units of `width` and `height`, from the top left corner. Labels are sized for 11-unit text. */
export interface EnvelopeChartLayout {
  readonly plot: { readonly left: number; readonly right: number; readonly top: number; readonly bottom: number };
  readonly xAxis: ChartAxis;
  readonly yAxis: ChartAxis;
  readonly polygon: readonly PolygonPoint[];
  readonly trace: readonly PolygonPoint[];
  /** From the last point of the trace to its zero-fuel point. */
  readonly zeroFuelLine: readonly PolygonPoint[];
  readonly markers: readonly (PolygonPoint & { readonly isZeroFuel: boolean; readonly isOutside: boolean })[];
  readonly labels: readonly EnvelopeLabel[];
  readonly selection: PolygonPoint | null;
}

function createAxis(
  values: readonly number[],
  unit: DisplayUnit,
  [start, end]: readonly [number, number],
  direction: 'x' | 'y',
): ChartAxis & { readonly projectValue: (value: number) => number } {
  const min = convertToDisplay(Math.min(...values), unit);
  const max = convertToDisplay(Math.max(...values), unit);
  const padding = (max - min || 1) * DOMAIN_PADDING_FRACTION[direction];
  const scale = scaleLinear([min - padding, max + padding], [start, end]);
  const tickCount = Math.max(2, Math.abs(end - start) / TICK_SPACING[direction]);
  // The count is only a hint, and an axis with one tick has no scale.
  const tickValues = scale.ticks(scale.ticks(tickCount).length < 2 ? tickCount * 2 : tickCount);
  const decimals = Math.max(0, ...tickValues.map((value) => String(value).split('.')[1]?.length ?? 0));
  return {
    unit,
    ticks: tickValues.map((value) => ({ position: scale(value), text: formatNumber(value, { decimals }) })),
    projectValue: (value) => scale(convertToDisplay(value, unit)),
  };
}

function getLabelLeft({ anchor, x }: EnvelopeLabel): number {
  return anchor === 'start' ? x : x - LABEL.width;
}

/** Tries the right of the point and then the left. Covering a marker is avoided; covering a label is not allowed. */
function positionLabel(
  role: EnvelopeLabelRole,
  { x, y }: PolygonPoint,
  { plot, labels, markers }: Pick<EnvelopeChartLayout, 'plot' | 'labels' | 'markers'>,
): EnvelopeLabel | undefined {
  const candidates: EnvelopeLabel[] = [
    { role, x: x + LABEL.offset, y, anchor: 'start' },
    { role, x: x - LABEL.offset, y, anchor: 'end' },
  ];
  const allowedLabels = candidates.filter((label) => {
    const left = getLabelLeft(label);
    const coversLabel = labels.some(
      (other) => Math.abs(other.y - y) < LABEL.height && Math.abs(getLabelLeft(other) - left) < LABEL.width,
    );
    return !coversLabel && left >= plot.left && left + LABEL.width <= plot.right;
  });
  const isClearOfMarkers = (label: EnvelopeLabel): boolean =>
    markers.every(
      (marker) =>
        Math.abs(marker.y - y) >= LABEL.height ||
        Math.abs(marker.x - getLabelLeft(label) - LABEL.width / 2) > (LABEL.width + LABEL.offset) / 2,
    );
  return allowedLabels.find(isClearOfMarkers) ?? allowedLabels[0];
}

function selectPolygon(model: EnvelopeModel, axis: EnvelopeAxis): readonly PolygonPoint[] {
  if (axis === 'longitudinal') return getEnvelopePolygon(model.envelope);
  return model.lateralEnvelope ? getLateralPolygon(model.lateralEnvelope) : [];
}

/** Formats points for the `points` attribute of an SVG polygon or polyline. */
export function formatSvgPoints(points: readonly PolygonPoint[]): string {
  return points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
}

/** Lays out the chart for the screen and for the documents. Returns null when the aircraft has no such envelope. */
export function computeEnvelopeChartLayout(input: EnvelopeChartInput): EnvelopeChartLayout | null {
  const { model, axis, units, points, zeroFuelPoints, selectedPoint } = input;
  const polygon = selectPolygon(model, axis);
  if (polygon.length === 0) return null;

  const yKind = axis === 'lateral' && model.lateralEnvelope?.axis === 'arm' ? 'arm' : 'weight';
  const listKnownPoints = (balances: readonly Balance[]): PolygonPoint[] =>
    balances.flatMap(({ armM, lateralArmM, weightKg }) => {
      const x = axis === 'lateral' ? lateralArmM : armM;
      const y = yKind === 'arm' ? armM : weightKg;
      return x === null || y === null ? [] : { x, y };
    });

  const plot = { ...MARGIN, right: input.width - MARGIN.right, bottom: input.height - MARGIN.bottom };
  const allPoints = [...polygon, ...listKnownPoints([...points, ...zeroFuelPoints])];
  const xValues = allPoints.map(({ x }) => x);
  const yValues = allPoints.map(({ y }) => y);
  const xAxis = createAxis(xValues, getDisplayUnit('arm', units, null), [plot.left, plot.right], 'x');
  const yAxis = createAxis(yValues, getDisplayUnit(yKind, units, null), [plot.bottom, plot.top], 'y');
  const projectPoint = ({ x, y }: PolygonPoint): PolygonPoint => ({
    x: xAxis.projectValue(x),
    y: yAxis.projectValue(y),
  });
  const projectBalances = (balances: readonly Balance[]): PolygonPoint[] => listKnownPoints(balances).map(projectPoint);
  const createMarkers = (balances: readonly Balance[], isZeroFuel: boolean): EnvelopeChartLayout['markers'] =>
    balances.flatMap((balance) =>
      projectBalances([balance]).map((point) => ({
        ...point,
        isZeroFuel,
        isOutside: isOutsideEnvelope(balance, axis),
      })),
    );

  const markedPoints = points.filter(
    (balance, index) => index === 0 || index === points.length - 1 || isOutsideEnvelope(balance, axis),
  );
  const markers = [...createMarkers(zeroFuelPoints, true), ...createMarkers(markedPoints, false)];

  const labels: EnvelopeLabel[] = [];
  const addLabel = (role: EnvelopeLabelRole, balances: readonly Balance[]): void => {
    const [point] = projectBalances(balances);
    const label = point && positionLabel(role, point, { plot, labels, markers });
    if (label) labels.push(label);
  };
  addLabel('takeOff', points.slice(0, 1));
  addLabel('zeroFuel', zeroFuelPoints.slice(-1));
  addLabel('landing', points.slice(1).slice(-1));

  return {
    plot,
    xAxis,
    yAxis,
    polygon: polygon.map(projectPoint),
    trace: projectBalances(points),
    zeroFuelLine: projectBalances([...points.slice(-1), ...zeroFuelPoints.slice(-1)]),
    markers,
    labels,
    selection: projectBalances(selectedPoint ? [selectedPoint] : [])[0] ?? null,
  };
}
