import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '../../components/layout/Columns';
import { ValueTile } from '../../components/ValueTile';
import { spacing, type Tone } from '../../config/theme';
import type { MissionPlan } from '../../domain/plan/missionPlan';
import { useFormatters } from '../../hooks/useFormatters';
import { describeHoverMargin } from '../plan';
import { getShortfallTone } from './fuel/getShortfallTone';

function getTakeOffTone({ sectors }: MissionPlan): Tone | undefined {
  return sectors[0]?.takeOff.balance.overweightKg ? 'danger' : undefined;
}

export function PerformanceTotals({ plan }: { readonly plan: MissionPlan }): ReactElement {
  const { t } = useTranslation('performance');
  const formatters = useFormatters();
  const { formatQuantityParts } = formatters;
  const { takeOffWeightKg, landingFuelKg, reserveFuelKg, extraTimeOnSceneMin } = plan.totals;
  const extraFuelKg = landingFuelKg === null ? null : Math.min(...plan.fuelBreakdowns.map(({ extraKg }) => extraKg));
  const surplusTileProps =
    extraTimeOnSceneMin === null
      ? { label: t('totals.extraFuel'), ...formatQuantityParts('fuel', extraFuelKg, { rounding: 'down' }) }
      : {
          label: t('totals.extraTimeOnScene'),
          ...formatQuantityParts('duration', extraTimeOnSceneMin, { rounding: 'down' }),
        };

  return (
    <Columns minColumnWidth={150} gap={spacing.sm}>
      <ValueTile
        variant="card"
        label={t('totals.takeOffWeight')}
        tone={getTakeOffTone(plan)}
        {...formatQuantityParts('weight', takeOffWeightKg, { rounding: 'up' })}
      />
      <ValueTile
        variant="card"
        label={t('totals.landingFuel')}
        tone={getShortfallTone(landingFuelKg === null ? null : landingFuelKg - reserveFuelKg)}
        {...formatQuantityParts('fuel', landingFuelKg, { rounding: 'down' })}
      />
      <ValueTile variant="card" tone={getShortfallTone(extraTimeOnSceneMin ?? extraFuelKg)} {...surplusTileProps} />
      <ValueTile variant="card" label={t('totals.hoverMargin')} {...describeHoverMargin(plan.totals, formatters)} />
    </Columns>
  );
}
