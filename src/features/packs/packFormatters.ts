import { i18n } from '../../config/i18n/i18n';
import { BYTES_PER_MB, computePackSizeBytes, type PublishedPack } from '../../domain/packs/dataPack';

const MB_PER_GB = 1000;
/** A size below this number of its unit has one decimal. */
const MIN_WHOLE_VALUE = 10;

function formatSizeValue(value: number): string {
  if (value === 0 || value >= MIN_WHOLE_VALUE) return value.toFixed(0);
  return Math.max(0.1, value).toFixed(1);
}

export function formatByteCount(byteCount: number): string {
  const sizeMb = byteCount / BYTES_PER_MB;
  return sizeMb < MB_PER_GB
    ? i18n.t('megabytes', { ns: 'packs', value: formatSizeValue(sizeMb) })
    : i18n.t('gigabytes', { ns: 'packs', value: formatSizeValue(sizeMb / MB_PER_GB) });
}

export function sumPackBytes(packs: readonly PublishedPack[]): number {
  return computePackSizeBytes({ files: packs.flatMap(({ files }) => files) });
}

export function formatPackVersion({ kind, version }: Pick<PublishedPack, 'kind' | 'version'>): string {
  const isAiracCycle = kind === 'navdb' && /^\d{4}$/.test(version);
  return i18n.t(isAiracCycle ? 'cycle' : 'version', { ns: 'packs', version });
}
