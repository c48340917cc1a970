import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { QuantityField } from '../../components/fields/QuantityField';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { FormattersProvider } from '../../components/FormattersProvider';
import { Columns } from '../../components/layout/Columns';
import { useShowToast } from '../../components/overlays/ToastProvider';
import { ProgressBar } from '../../components/ProgressBar';
import { createFormatters } from '../../config/createFormatters';
import { colors, spacing } from '../../config/theme';
import { getStartFuelKg, setStartFuelKg } from '../../domain/mission/loadEdits';
import { MISSION_RANGES } from '../../domain/mission/missionLimits';
import { computeMaximumStartFuel, computeMinimumStartFuelKg } from '../../domain/plan/startFuelRange';
import type { Rounding } from '../../domain/units/formatNumber';
import type { UnitPreferences } from '../../domain/units/unitPreferences';
import { useFormatters } from '../../hooks/useFormatters';
import { useMissionEditor } from '../missionEditor';
import { RefuelField } from './RefuelField';

type FuelUnit = UnitPreferences['fuel'];

/** Returns the unit of weight and the unit of volume that go with the user's fuel unit. */
function getFuelUnitPair({ fuel, weight }: UnitPreferences): readonly [FuelUnit, FuelUnit] {
  if (fuel === 'l' || fuel === 'usGal') return [weight, fuel];
  return [fuel, fuel === 'kg' ? 'l' : 'usGal'];
}

/** `startActionId` is the landing at which the selected sector starts. */
export function FuelCard({ startActionId }: { readonly startActionId: string | null }): ReactElement {
  const { t } = useTranslation(['loading', 'common']);
  const { mission, plan, isReadOnly, isPlanLoading, editMission } = useMissionEditor();
  const { units, fuelDensityKgPerL, formatQuantity } = useFormatters();
  const showToast = useShowToast();
  const [weightUnit, volumeUnit] = getFuelUnitPair(units);
  const [isByVolume, setIsByVolume] = useState(units.fuel === volumeUnit);
  const entryUnit = isByVolume ? volumeUnit : weightUnit;
  const entryUnits = useMemo(() => ({ ...units, fuel: entryUnit }), [units, entryUnit]);
  const fuelKg = getStartFuelKg(mission);
  const capacityKg = plan.aircraft.maxFuelKg;
  const formatFuel = (quantityKg: number, fuel: FuelUnit, rounding?: Rounding): string =>
    createFormatters({ ...units, fuel }, fuelDensityKgPerL).formatQuantity('fuel', quantityKg, { rounding });

  function changeFuel(nextFuelKg: number | null, coalesceKey?: string): void {
    if (nextFuelKg !== null) editMission((current) => setStartFuelKg(current, nextFuelKg), { coalesceKey });
  }

  function loadMinimumFuel(): void {
    const minimumKg = computeMinimumStartFuelKg(plan);
    if (minimumKg === null) showToast({ message: t('fuel.needsRoute'), tone: 'caution' });
    else if (minimumKg > capacityKg)
      showToast({
        message: t('fuel.minimumAboveCapacity', { fuel: formatFuel(minimumKg, entryUnit, 'up') }),
        tone: 'caution',
      });
    else changeFuel(minimumKg);
  }

  function loadMaximumFuel(): void {
    const maximum = computeMaximumStartFuel(plan);
    changeFuel(maximum.fuelKg);
    showToast({ message: t(`fuel.limitedBy.${maximum.limitedBy}`) });
  }

  const conversion = t('fuel.density', {
    quantity: formatFuel(fuelKg, isByVolume ? weightUnit : volumeUnit),
    density: formatQuantity('density', fuelDensityKgPerL),
  });
  return (
    <Card style={styles.card}>
      <FormattersProvider units={entryUnits} fuelDensityKgPerL={fuelDensityKgPerL}>
        <Columns gap={spacing.sm}>
          <QuantityField
            kind="fuel"
            label={t('fuel.start')}
            value={fuelKg}
            isDisabled={isReadOnly}
            onChange={(value) => changeFuel(value, 'startFuel')}
            {...MISSION_RANGES.weightKg}
          />
          <SegmentedControl
            label={t('fuel.measure')}
            options={[
              { value: false, label: t('fuel.byWeight') },
              { value: true, label: t('fuel.byVolume') },
            ]}
            value={isByVolume}
            onChange={setIsByVolume}
          />
        </Columns>
        <ProgressBar
          fraction={fuelKg / capacityKg}
          color={fuelKg > capacityKg ? colors.danger : colors.fuel}
          accessibilityLabel={t('fuel.gauge')}
        />
        <View style={styles.captions}>
          <AppText variant="secondary">{conversion}</AppText>
          <AppText variant="secondary">
            {t('fuel.capacity', { capacity: formatFuel(capacityKg, entryUnit, 'down') })}
          </AppText>
        </View>
        {!isReadOnly && (
          <Columns gap={spacing.sm}>
            <Button label={t('fuel.minimum')} isDisabled={isPlanLoading} onPress={loadMinimumFuel} />
            <Button label={t('fuel.maximum')} isDisabled={isPlanLoading} onPress={loadMaximumFuel} />
          </Columns>
        )}
        <RefuelField actionId={startActionId} />
      </FormattersProvider>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
});
