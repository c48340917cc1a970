import { findSigmetWarnings } from '../../../domain/weather/findWeatherWarnings';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { describeReportSource, describeSigmetCoverage, listSiteWeather } from '../../weather';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Table } from '../layout/documentContent';

const REPORT_TYPES = ['METAR', 'TAF'] as const;

interface ReportUse {
  readonly siteName: string;
  /** The report, or the reason why there is none. */
  readonly text: string;
  readonly source: string | null;
  readonly distanceNm: number | null;
}

function listSigmetRows(weather: WeatherSet, { plan }: DocumentContext): Row[] {
  const sigmets = findSigmetWarnings(plan, weather).map(({ sigmet }) => sigmet);
  const coverage = describeSigmetCoverage(plan, weather, sigmets);
  const rows = [...new Set(sigmets.map(({ raw }) => raw))].map((raw): Row => ({
    cells: [{ text: t('weather.sigmetOnRoute'), emphasis: 'alert' }, raw],
  }));
  if (coverage)
    rows.push({
      cells: [
        { text: t('weather.sigmet'), emphasis: 'strong' },
        { text: coverage.title, note: coverage.message },
      ],
    });
  return rows;
}

function listReportUses(weather: WeatherSet, context: DocumentContext): ReportUse[] {
  return listSiteWeather(context.plan, weather).flatMap(({ site, metar, taf }) =>
    REPORT_TYPES.map((type) => {
      const siteReport = type === 'METAR' ? metar : taf;
      const source = describeReportSource(type, siteReport, weather.incompleteReportTypes, context);
      if (!siteReport) return { siteName: site.name, text: source, source: null, distanceNm: null };
      return { siteName: site.name, text: siteReport.report.raw, source, distanceNm: siteReport.distanceNm };
    }),
  );
}

function describeSite({ siteName, distanceNm }: ReportUse, { formatQuantity }: DocumentContext): string {
  if (distanceNm === null) return siteName;
  return t('weather.distantSite', { name: siteName, distance: formatQuantity('distance', distanceNm) });
}

/** A report that serves several sites is printed once, at the first of them. */
function listReportRows(weather: WeatherSet, context: DocumentContext): Row[] {
  const uses = listReportUses(weather, context);
  const firstUses = uses.filter((use) => use === uses.find(({ text }) => text === use.text));
  return firstUses.map(({ siteName, source, text }) => {
    const otherUses = uses.filter((use) => use.text === text && use.siteName !== siteName);
    const sites = [...new Set(otherUses.map((use) => describeSite(use, context)))].join(', ');
    return {
      cells: [
        { text: siteName, note: source, emphasis: 'strong' },
        { text, note: sites && t('weather.alsoFor', { sites }) },
      ],
    };
  });
}

export function createWeatherTable(context: DocumentContext): Table {
  const { weather } = context.plan;
  return {
    title: t('weather.title'),
    subtitle: weather ? t('weather.downloaded', { time: context.formatDateTime(weather.fetchedAt) }) : undefined,
    columns: [{ width: 1.3 }, { width: 5 }],
    rows: weather
      ? [...listSigmetRows(weather, context), ...listReportRows(weather, context)]
      : [{ cells: [{ text: t('weather.none'), columnSpan: 2 }] }],
  };
}
