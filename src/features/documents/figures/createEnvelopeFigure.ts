import {
  computeEnvelopeChartLayout,
  formatSvgPoints,
  type EnvelopeChartLayout,
} from '../../../domain/loading/envelopeChartLayout';
import { getEnvelopeTrace, summarizeEnvelopeTrace, type EnvelopeAxis } from '../../../domain/loading/envelopeTrace';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { renderMarkup, type Markup } from '../../../formats/xml/renderMarkup';
import { type DocumentContext, t } from '../documentContext';
import type { Figure } from '../layout/documentContent';
import { renderGridLine, renderLabel } from './renderLabel';

/** A cross marks a point outside the envelope. */
function renderMarker({ x, y, isOutside, isZeroFuel }: EnvelopeChartLayout['markers'][number]): Markup {
  if (isOutside) return renderMarkup`<path class="track" d="M${x - 5},${y - 5}l10,10m0,-10l-10,10"/>`;
  return renderMarkup`<circle class="${isZeroFuel && 'hollow'}" cx="${x}" cy="${y}" r="3.5"/>`;
}

function renderChart({
  plot,
  xAxis,
  yAxis,
  polygon,
  trace,
  zeroFuelLine,
  markers,
  labels,
}: EnvelopeChartLayout): Markup {
  const axisY = plot.bottom + 11;
  const armUnit = t(`common:units.${xAxis.unit.id}`);
  return renderMarkup`
    <polygon class="light" points="${formatSvgPoints(polygon)}"/>
    ${yAxis.ticks.map(({ text, position }) => renderGridLine(text, position, plot))}
    ${xAxis.ticks.map(({ text, position }) => [
      renderMarkup`<path class="grid" d="M${position},${plot.top}V${plot.bottom}"/>`,
      renderLabel({ text: `${text} ${armUnit}`, x: position, y: axisY }),
    ])}
    ${renderLabel({ text: t(`common:units.${yAxis.unit.id}`), x: 8, y: axisY, anchor: 'start' })}
    <polygon class="line" points="${formatSvgPoints(polygon)}" stroke-width="1.25"/>
    <polyline class="dashed" points="${formatSvgPoints(zeroFuelLine)}"/>
    <polyline class="track" points="${formatSvgPoints(trace)}"/>
    ${markers.map(renderMarker)}
    ${labels.map((label) => renderLabel({ ...label, text: t(`aircraft:envelope.${label.role}`), isName: true }))}`;
}

export function createEnvelopeFigure(axis: EnvelopeAxis, { plan, units }: DocumentContext): Figure {
  const trace = getEnvelopeTrace(plan);
  const source = plan.model.sources[axis === 'lateral' ? 'lateralEnvelope' : 'envelope'];
  return {
    title: t(`aircraft:envelope.${axis}`),
    subtitle: joinPhrases([
      t(`aircraft:envelope.status.${summarizeEnvelopeTrace(trace, axis)}`),
      source && t(`aircraft:typeData.origin.${source.origin}`),
    ]),
    width: 1,
    renderDrawing(size) {
      const layout = computeEnvelopeChartLayout({ ...trace, ...size, model: plan.model, axis, units });
      if (layout) return renderChart(layout);
      return renderLabel({ text: t(`aircraft:envelope.missing.${axis}`), x: size.width / 2, y: size.height / 2 });
    },
  };
}
