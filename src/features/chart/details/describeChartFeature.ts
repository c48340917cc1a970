import type { Formatters } from '../../../config/createFormatters';
import { i18n } from '../../../config/i18n/i18n';
import { solveGeodesic } from '../../../domain/geodesy/geodesic';
import type { LatLon } from '../../../domain/geodesy/latLon';
import type { Airspace } from '../../../domain/navdb/airspace';
import type { AirwaySegment } from '../../../domain/navdb/airway';
import { isSite, type Navaid, type NavPoint, type Runway, type Site } from '../../../domain/navdb/navPoint';
import type { Obstacle } from '../../../domain/navdb/obstacle';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { formatVerticalLimits } from '../../terrain';
import type { ChartFeature } from '../chartFeature';

interface DetailRow {
  readonly label: string;
  readonly value: string;
}

export interface DetailSection {
  readonly title: string | null;
  readonly rows: readonly DetailRow[];
}

interface FeatureDescription {
  readonly title: string;
  readonly subtitle: string;
  /** A section without rows is not shown. */
  readonly sections: readonly DetailSection[];
}

const t = i18n.getFixedT(null, 'chart');

function createAltitudeRow(label: string, altitudeFt: number | null, formatters: Formatters): DetailRow {
  return { label, value: altitudeFt === null ? i18n.t('noData') : formatters.formatQuantity('altitude', altitudeFt) };
}

function createPositionRow(position: LatLon, formatters: Formatters): DetailRow {
  return { label: t('details.position'), value: formatters.formatPosition(position) };
}

function formatRunwaySize({ lengthFt, widthFt }: Runway, formatters: Formatters): string {
  if (lengthFt === null) return t('details.unknownSize');
  if (widthFt === null) return formatters.formatQuantity('altitude', lengthFt);
  return `${formatters.formatQuantityParts('altitude', lengthFt).value} × ${formatters.formatQuantity('altitude', widthFt)}`;
}

function describeSite(site: Site, formatters: Formatters): FeatureDescription {
  const runwayRows = site.runways.map((runway) => ({
    label: runway.name,
    value: joinPhrases([
      formatRunwaySize(runway, formatters),
      runway.surface && t(`surfaces.${runway.surface}`),
      runway.isLighted && t('details.lit'),
    ]),
  }));
  return {
    title: site.name,
    subtitle: joinPhrases([site.ident, t(`kinds.${site.kind}`), site.municipality]),
    sections: [
      {
        title: null,
        rows: [
          createAltitudeRow(t('details.elevation'), site.elevationFt, formatters),
          createPositionRow(site, formatters),
        ],
      },
      { title: t(site.kind === 'heliport' ? 'details.pads' : 'details.runways'), rows: runwayRows },
      { title: t('details.frequencies'), rows: listFrequencies(site) },
    ],
  };
}

function formatNavaidFrequency({ type, frequencyKhz }: Navaid): string {
  if (frequencyKhz === null) return i18n.t('noData');
  return type.startsWith('NDB')
    ? t('details.kilohertz', { frequency: frequencyKhz })
    : t('details.megahertz', { frequency: (frequencyKhz / 1000).toFixed(2) });
}

export function listFrequencies(point: NavPoint): DetailRow[] {
  if (point.kind === 'navaid') return [{ label: point.type, value: formatNavaidFrequency(point) }];
  if (!isSite(point)) return [];
  return point.frequencies.map(({ type, description, frequencyMhz }) => ({
    label: joinPhrases([type, description !== type && description]),
    value: frequencyMhz.toFixed(3),
  }));
}

function describePoint(point: NavPoint, formatters: Formatters): FeatureDescription {
  if (isSite(point)) return describeSite(point, formatters);

  const positionRow = createPositionRow(point, formatters);
  if (point.kind !== 'navaid') {
    return { title: point.name, subtitle: t(`kinds.${point.kind}`), sections: [{ title: null, rows: [positionRow] }] };
  }
  const rows = [
    { label: t('details.frequency'), value: formatNavaidFrequency(point) },
    createAltitudeRow(t('details.elevation'), point.elevationFt, formatters),
    positionRow,
  ];
  return { title: point.name, subtitle: joinPhrases([point.ident, point.type]), sections: [{ title: null, rows }] };
}

function describeObstacle(obstacle: Obstacle, formatters: Formatters): FeatureDescription {
  const { type, topElevationFt, heightAglFt, isLighted, isVerified } = obstacle;
  const lighting = t(isLighted ? 'details.lit' : 'details.unlit');
  const rows = [
    createAltitudeRow(t('details.top'), topElevationFt, formatters),
    createAltitudeRow(t('details.height'), heightAglFt, formatters),
    { label: t('details.lighting'), value: isLighted === null ? i18n.t('noData') : lighting },
    createPositionRow(obstacle, formatters),
  ];
  return {
    title: i18n.t(`terrain:obstacleTypes.${type}`),
    subtitle: joinPhrases([t('kinds.obstacle'), !isVerified && t('details.unverified')]),
    sections: [{ title: null, rows }],
  };
}

function describeAirway(segment: AirwaySegment, formatters: Formatters): FeatureDescription {
  const { airway, from, to, meaFt, reverseMeaFt, maxAltFt, isRnav } = segment;
  const meaRows =
    meaFt === reverseMeaFt
      ? [createAltitudeRow(t('details.mea'), meaFt, formatters)]
      : [
          createAltitudeRow(t('details.meaTowards', { fix: to.ident }), meaFt, formatters),
          createAltitudeRow(t('details.meaTowards', { fix: from.ident }), reverseMeaFt, formatters),
        ];
  const distanceNm = segment.publishedDistanceNm ?? solveGeodesic(from, to).distanceNm;
  const rows = [
    ...meaRows,
    createAltitudeRow(t('details.maximumAltitude'), maxAltFt, formatters),
    { label: t('details.length'), value: formatters.formatQuantity('distance', distanceNm) },
  ];
  return {
    title: airway,
    subtitle: joinPhrases([t(isRnav ? 'kinds.rnavAirway' : 'kinds.airway'), `${from.ident} – ${to.ident}`]),
    sections: [{ title: null, rows }],
  };
}

function describeAirspace(airspace: Airspace, formatters: Formatters): FeatureDescription {
  const subtitle = joinPhrases([
    i18n.t(`terrain:airspaceTypes.${airspace.type}`),
    formatVerticalLimits(airspace, formatters),
  ]);
  return { title: airspace.name, subtitle, sections: [] };
}

export function describeChartFeature(feature: ChartFeature, formatters: Formatters): FeatureDescription {
  switch (feature.kind) {
    case 'point':
      return describePoint(feature.point, formatters);
    case 'obstacle':
      return describeObstacle(feature.obstacle, formatters);
    case 'airway':
      return describeAirway(feature.segment, formatters);
    case 'airspace':
      return describeAirspace(feature.airspace, formatters);
  }
}
