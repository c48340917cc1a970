import { isPackExpired } from '../../../domain/packs/dataPack';
import { type DocumentContext, t } from '../documentContext';
import type { PageFrame } from '../layout/documentContent';

export function createPageFrame(title: string, context: DocumentContext): PageFrame {
  const { plan, routePacks, generatedAtMs, formatDate, formatTime } = context;
  const { name, status, departureAt } = plan.mission;
  const hasExpiredNavdb = routePacks.some(({ pack }) => pack.kind === 'navdb' && isPackExpired(pack, generatedAtMs));
  return {
    title,
    missionName: name,
    registration: plan.aircraft.registration,
    departureDate: formatDate(departureAt),
    status: t(`missions:status.${status}`),
    // Only a planned mission can become flown, but a draft can be archived.
    isReleased: status === 'planned' || status === 'flown',
    footer: t('page.footer', { date: formatDate(generatedAtMs), time: formatTime(generatedAtMs) }),
    footerAlert: hasExpiredNavdb ? t('page.notCurrent') : null,
  };
}
