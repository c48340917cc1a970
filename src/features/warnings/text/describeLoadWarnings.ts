import type {
  NoCgData,
  NoItemArm,
  OutsideEnvelope,
  OverMtow,
  SharedSeat,
  StationOverload,
} from '../../../domain/plan/warningCause';
import { joinNames, type TextContext, type WarningText } from './textContext';

/** Rounds the weight and the excess up and the limit down. */
export function formatExceedance(
  weightKg: number,
  limitKg: number,
  { formatQuantity }: TextContext,
): Record<'weight' | 'limit' | 'excess', string> {
  return {
    weight: formatQuantity('weight', weightKg, { rounding: 'up' }),
    limit: formatQuantity('weight', limitKg, { rounding: 'down' }),
    excess: formatQuantity('weight', weightKg - limitKg, { rounding: 'up' }),
  };
}

function joinItemNames(itemNames: readonly string[], { t }: TextContext): string {
  return joinNames(itemNames.map((name) => name || t('waypointNames.unnamedItem')));
}

export function describeOverMtow({ balance }: OverMtow, context: TextContext): WarningText {
  const { t, names } = context;
  const values = formatExceedance(balance.weightKg, balance.maxWeightKg, context);
  return {
    title: t('load.overMtow.title', { names }),
    detail: t('load.overMtow.detail', values),
    label: t('load.over', values),
  };
}

export function describeOutsideEnvelope(
  { direction, balance, isZeroFuelOnly }: OutsideEnvelope,
  { t, names, formatQuantity }: TextContext,
): WarningText {
  const fault = t(`load.envelope.${direction}`);
  const isLateral = direction === 'left' || direction === 'right';
  const figures = t(isLateral ? 'load.envelope.lateralDetail' : 'load.envelope.detail', {
    arm: formatQuantity('arm', isLateral ? balance.lateralArmM : balance.armM),
    weight: formatQuantity('weight', balance.weightKg, { rounding: 'up' }),
  });
  return {
    title: t(isZeroFuelOnly ? 'load.envelope.zeroFuelTitle' : 'load.envelope.title', { fault, names }),
    detail: isZeroFuelOnly ? `${figures} ${t('load.envelope.zeroFuelDetail', { names })}` : figures,
    label: t('load.envelope.label'),
  };
}

export function describeStationOverload(
  { station, weightKg, maxWeightKg }: StationOverload,
  context: TextContext,
): WarningText {
  const { t, names } = context;
  const title = t('load.stationOverload.title', { station: station.name });
  return {
    title,
    detail: t('load.stationOverload.detail', { ...formatExceedance(weightKg, maxWeightKg, context), names }),
    label: title,
  };
}

export function describeSharedSeat({ station, itemNames }: SharedSeat, context: TextContext): WarningText {
  const { t, names } = context;
  return {
    title: t('load.sharedSeat.title', { station: station.name }),
    detail: t('load.sharedSeat.detail', { people: joinItemNames(itemNames, context), names }),
    label: t('load.sharedSeat.label'),
  };
}

export function describeNoCrew({ t, names }: TextContext): WarningText {
  return { title: t('load.noCrew.title'), detail: t('load.noCrew.detail', { names }), label: t('load.noCrew.label') };
}

export function describeNoItemArm({ itemNames }: NoItemArm, context: TextContext): WarningText {
  const { t } = context;
  return {
    title: t('load.noCg.title'),
    detail: t('load.noCg.itemArm', { items: joinItemNames(itemNames, context) }),
    label: t('load.noCg.label'),
  };
}

export function describeNoCgData({ missing }: NoCgData, { t, names, plan }: TextContext): WarningText {
  const isLateral = missing === 'lateralArm' || missing === 'lateralEnvelope';
  return {
    title: t(isLateral ? 'load.noCg.lateralTitle' : 'load.noCg.title'),
    detail: t(`load.noCg.${missing}`, { names, registration: plan.aircraft.registration }),
    label: t('load.noCg.label'),
  };
}
