import { findSigmetWarnings } from '../../../domain/weather/findWeatherWarnings';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { describeReportSource, describeSigmetCoverage, listSiteWeather } from '../../weather';
import { type DocumentContext, t } from '../documentContext';
import type { Row, Table } from '../layout/documentContent';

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

/** A report that serves several sites is printed once. */
function listReportRows(weather: WeatherSet, context: DocumentContext): Row[] {
  const usesByReport = new Map<string, Map<string, string>>();
  for (const { site, metar, taf } of listSiteWeather(context.plan, weather)) {
    for (const [type, siteReport] of [
      ['METAR', metar],
      ['TAF', taf],
    ] as const) {
      const source = describeReportSource(type, siteReport, weather.incompleteReportTypes, context);
      const text = siteReport?.report.raw ?? source;
      const sourcesBySiteName = usesByReport.get(text) ?? new Map<string, string>();
      usesByReport.set(text, sourcesBySiteName.set(site.name, siteReport ? source : ''));
    }
  }
  return [...usesByReport].map(([text, sourcesBySiteName]) => {
    const [firstName = '', ...otherNames] = sourcesBySiteName.keys();
    return {
      cells: [
        { text: firstName, note: sourcesBySiteName.get(firstName), emphasis: 'strong' },
        { text, note: otherNames.length > 0 ? t('weather.alsoFor', { names: otherNames.join(', ') }) : null },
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
