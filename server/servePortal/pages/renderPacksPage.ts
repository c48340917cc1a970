import { html } from 'hono/html';

import { sumBy } from '../../../src/domain/collections/sumBy';
import {
  isPackExpired,
  type PackKind,
  type PublishedPack,
  type PublishedRegion,
} from '../../../src/domain/packs/dataPack';
import { formatUtcDate } from '../../formatUtcDate';
import { type Html, renderEmptyState, renderPill, renderTable } from './elements';
import { type PageFrame, renderPage } from './renderPage';

const PACK_NAMES: Record<PackKind, string> = { navdb: 'Navigation database', map: 'Map', elevation: 'Elevation' };
const MIN_SHOWN_SIZE_MB = 0.1;
const sizeFormat = new Intl.NumberFormat('en', { style: 'unit', unit: 'megabyte', maximumFractionDigits: 1 });

function formatSize(sizeMb: number): string {
  return sizeFormat.format(Math.max(sizeMb, MIN_SHOWN_SIZE_MB));
}

function renderExpiry(pack: PublishedPack, nowMs: number): string | Html {
  if (pack.expiresAt === null) return 'Never';
  const date = formatUtcDate(pack.expiresAt);
  return isPackExpired(pack, nowMs) ? renderPill(`Expired ${date}`, 'caution') : date;
}

function renderRegion({ name, packs }: PublishedRegion, nowMs: number): Html {
  const totalSizeMb = sumBy(packs, ({ sizeMb }) => sizeMb);
  const rows = packs.map((pack) => [
    PACK_NAMES[pack.kind],
    pack.version,
    formatSize(pack.sizeMb),
    renderExpiry(pack, nowMs),
  ]);
  const credits = [...new Set(packs.flatMap((pack) => pack.credits))];
  return html`<section class="card">
    <div class="row">
      <h2>${name}</h2>
      ${renderPill(formatSize(totalSizeMb), 'neutral')}
    </div>
    ${renderTable(['Pack', 'Version', 'Size', 'Expires'], rows)}
    <details>
      <summary>Sources</summary>
      ${credits.map((credit) => html`<p>${credit}</p>`)}
    </details>
  </section>`;
}

export function renderPacksPage(frame: PageFrame, regions: readonly PublishedRegion[], nowMs: number): Html {
  const heading = {
    title: 'Data packs',
    subtitle: 'Every region is included in a subscription. Download them in the app, under Data.',
  };
  const content =
    regions.length === 0
      ? renderEmptyState('No data packs yet', 'Regions appear here as soon as they are published.')
      : html`${regions.map((region) => renderRegion(region, nowMs))}`;
  return renderPage(frame, heading, content);
}
