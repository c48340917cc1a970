import { listSourceDocuments } from '../../../domain/aircraft/dataCoverage';
import { isPackExpired, type PublishedPack } from '../../../domain/packs/dataPack';
import { formatPackVersion } from '../../packs';
import { type DocumentContext, joinPhrases, t } from '../documentContext';
import type { Cell, Row, Table } from '../layout/documentContent';

function createExpiryCell(pack: PublishedPack, { generatedAtMs, formatDate }: DocumentContext): Cell {
  if (pack.expiresAt === null) return { text: '' };
  const date = formatDate(pack.expiresAt);
  return isPackExpired(pack, generatedAtMs)
    ? { text: t('data.notCurrent', { date }), emphasis: 'alert' }
    : { text: t('packs:expiry.valid', { date }) };
}

function listPackRows(kind: 'navdb' | 'elevation', context: DocumentContext): Row[] {
  const label = t(`packs:kinds.${kind}`);
  const regionPacks = context.routePacks.filter(({ pack }) => pack.kind === kind);
  if (regionPacks.length === 0) return [{ cells: [label, t('data.noPack'), ''] }];
  return regionPacks.map(({ region, pack }) => ({
    cells: [label, joinPhrases([region.name, formatPackVersion(pack)]), createExpiryCell(pack, context)],
  }));
}

function createWeatherRow({ plan, formatDateTime, formatQuantity, formatWind }: DocumentContext): Row {
  const { weather, mission, warnings } = plan;
  const { wind, tempC, qnhHpa } = mission.manualWeather;
  const entries = joinPhrases([
    wind && formatWind(wind.windDirDeg, wind.windKt),
    tempC !== null && formatQuantity('temperature', tempC),
    qnhHpa !== null && formatQuantity('pressure', qnhHpa),
  ]);
  const forecast = weather
    ? t('data.forecast', { provider: weather.providerName, time: formatDateTime(weather.fetchedAt) })
    : t('data.noForecast');
  const isStale = warnings.some(({ kind }) => kind === 'staleWeather');
  return {
    cells: [
      t('data.weather'),
      { text: joinPhrases([forecast, entries && t('data.manualWeather', { entries })]), note: weather?.attribution },
      isStale ? { text: t('data.stale'), emphasis: 'alert' } : '',
    ],
  };
}

function createAircraftRow({ plan: { aircraft, typeModel } }: DocumentContext): Row {
  const hasOperatorData = Object.values(aircraft.operatorData).some((data) => data !== null);
  const text = joinPhrases([
    ...listSourceDocuments(typeModel),
    hasOperatorData && t('aircraft:typeData.origin.operator'),
  ]);
  return { cells: [t('data.aircraft'), { text, note: t('aircraft:typeData.transcription'), columnSpan: 2 }] };
}

export function createDataTable(context: DocumentContext): Table {
  return {
    title: t('data.title'),
    columns: [{ width: 1 }, { width: 3.2 }, { width: 1.8, isNumeric: true }],
    rows: [
      ...listPackRows('navdb', context),
      ...listPackRows('elevation', context),
      createWeatherRow(context),
      createAircraftRow(context),
    ],
  };
}
