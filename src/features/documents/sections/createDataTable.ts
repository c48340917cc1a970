import { listSourceDocuments } from '../../../domain/aircraft/dataCoverage';
import { isPackExpired, type RegionPack } from '../../../domain/packs/dataPack';
import { joinPhrases } from '../../../domain/text/joinPhrases';
import { formatPackVersion } from '../../packs';
import { type DocumentContext, t } from '../documentContext';
import type { Cell, Table } from '../layout/documentContent';
import { selectEmphasis } from './columns';

function describePack({ region, pack }: RegionPack, { generatedAtMs, formatDate }: DocumentContext): string {
  const validity = isPackExpired(pack, generatedAtMs) ? 'expired' : 'valid';
  const expiry = pack.expiresAt && t(`packs:expiry.${validity}`, { date: formatDate(pack.expiresAt) });
  return joinPhrases([region.name, formatPackVersion(pack), expiry]);
}

function createPackCell(kind: 'navdb' | 'elevation', context: DocumentContext): Cell {
  const label = t(`packs:kinds.${kind}`);
  const regionPacks = context.routePacks.filter(({ pack }) => pack.kind === kind);
  const isExpired = regionPacks.some(({ pack }) => isPackExpired(pack, context.generatedAtMs));
  return {
    text: isExpired ? t('data.notCurrent', { label }) : label,
    note: regionPacks.map((regionPack) => describePack(regionPack, context)).join('\n') || t('data.noPack'),
    emphasis: selectEmphasis(isExpired),
  };
}

function createWeatherCell({ plan, formatDateTime, formatQuantity, formatWind }: DocumentContext): Cell {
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
    text: t(isStale ? 'data.staleWeather' : 'data.weather'),
    note: joinPhrases([forecast, weather?.attribution, entries && t('data.manualWeather', { entries })]),
    emphasis: selectEmphasis(isStale),
  };
}

function createAircraftCell({ plan: { aircraft, typeModel } }: DocumentContext): Cell {
  const hasOperatorData = Object.values(aircraft.operatorData).some((data) => data !== null);
  const sources = [hasOperatorData && t('aircraft:typeData.origin.operator'), ...listSourceDocuments(typeModel)];
  return { text: t('data.aircraft'), note: joinPhrases([...sources, t('aircraft:typeData.transcription')]) };
}

/** The version and the age of the data behind the figures. */
export function createDataTable(context: DocumentContext): Table {
  const cells = [
    createPackCell('navdb', context),
    createPackCell('elevation', context),
    createWeatherCell(context),
    createAircraftCell(context),
  ];
  return {
    hasColumnRules: true,
    columns: [{ width: 272 }, { width: 112 }, { width: 142 }, { width: 170 }],
    rows: [{ cells }],
  };
}
