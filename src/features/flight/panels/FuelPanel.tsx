import Helicopter from 'lucide-react-native/icons/helicopter';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ChoiceChips } from '../../../components/fields/ChoiceChips';
import { QuantityField } from '../../../components/fields/QuantityField';
import { useFieldValidity } from '../../../components/fields/useFieldValidity';
import { FormattersProvider } from '../../../components/FormattersProvider';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { ValueTile } from '../../../components/ValueTile';
import { spacing } from '../../../config/theme';
import { computeReserveFuelKg } from '../../../domain/guidance/flight';
import { MISSION_RANGES } from '../../../domain/mission/missionLimits';
import { MINUTES_PER_HOUR } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { getAircraftStore, useRecords } from '../../records';
import { useFuelOnBoardKg } from '../instruments/instrumentHooks';
import { useFlightActions } from '../state/flightActions';
import { useFlight } from '../state/flightStore';
import { FlightSheet } from './FlightSheet';
import { usePanelActions } from './panelStore';

function FuelSummary(): ReactElement | null {
  const { t } = useTranslation('flight');
  const { formatQuantityParts } = useFormatters();
  const fuelKg = useFuelOnBoardKg();
  const reserveFuelKg = useFlight(computeReserveFuelKg);
  const burnKgPerH = useFlight(({ flightBurnKgPerH }) => flightBurnKgPerH);
  if (fuelKg === null || reserveFuelKg === null || burnKgPerH === null) return null;

  const timeToReserveMin = Math.max(0, ((fuelKg - reserveFuelKg) / burnKgPerH) * MINUTES_PER_HOUR);
  return (
    <Columns gap={spacing.sm}>
      <ValueTile
        variant="card"
        label={t('fuel.estimate')}
        {...formatQuantityParts('fuel', fuelKg, { rounding: 'down' })}
      />
      <ValueTile
        variant="card"
        label={t('fuel.toReserve')}
        {...formatQuantityParts('duration', timeToReserveMin, { decimals: 0, rounding: 'down' })}
        tone={fuelKg < reserveFuelKg ? 'danger' : undefined}
      />
    </Columns>
  );
}

/** Corrects the estimate from the gauge. With no mission it also takes the aircraft and its load. */
export function FuelPanel(): ReactElement {
  const { t } = useTranslation('flight');
  const { closePanel } = usePanelActions();
  const { correctFuel } = useFlightActions();
  const validity = useFieldValidity();
  const flight = useFlight((context) => context.flight);
  const fleet = useRecords(getAircraftStore);
  const [aircraft, setAircraft] = useState(flight.aircraft ?? fleet[0] ?? null);
  const [payloadKg, setPayloadKg] = useState(flight.payloadKg);
  const [fuelKg, setFuelKg] = useState<number | null>(null);
  const isLoadPlanned = Boolean(flight.mission?.aircraftSnapshot);

  if (!aircraft) {
    return (
      <FlightSheet title={t('fuel.title')}>
        <EmptyState icon={Helicopter} title={t('fuel.noAircraftTitle')} message={t('fuel.noAircraftMessage')} />
      </FlightSheet>
    );
  }

  /** The entry is cleared, because its range and density belong to the aircraft. */
  function selectAircraft(aircraftId: string): void {
    setAircraft(fleet.find(({ id }) => id === aircraftId) ?? aircraft);
    setFuelKg(null);
  }

  function submitFuel(): void {
    if (fuelKg !== null) correctFuel(fuelKg, { aircraft, payloadKg });
    closePanel();
  }

  const isIncomplete = fuelKg === null || (!isLoadPlanned && payloadKg === null) || validity.hasInvalidField;
  return (
    <FormattersProvider fuelDensityKgPerL={aircraft.fuelDensityKgPerL}>
      <FlightSheet
        title={t('fuel.title')}
        subtitle={t('fuel.subtitle')}
        footer={
          <Button
            variant="primary"
            size="flight"
            label={t('fuel.set')}
            isDisabled={isIncomplete}
            onPress={submitFuel}
          />
        }
      >
        <ScrollContent>
          {!isLoadPlanned && (
            <ChoiceChips
              size="flight"
              label={t('fuel.aircraft')}
              options={fleet.map(({ id, registration }) => ({ value: id, label: registration }))}
              value={aircraft.id}
              onChange={selectAircraft}
            />
          )}
          <Columns key={aircraft.id}>
            <QuantityField
              kind="fuel"
              label={t('fuel.gauge')}
              min={0}
              max={aircraft.maxFuelKg}
              value={fuelKg}
              onChange={setFuelKg}
              validity={validity}
            />
            {!isLoadPlanned && (
              <QuantityField
                kind="weight"
                label={t('fuel.payload')}
                {...MISSION_RANGES.weightKg}
                value={payloadKg}
                onChange={setPayloadKg}
                validity={validity}
              />
            )}
          </Columns>
          <FuelSummary />
        </ScrollContent>
      </FlightSheet>
    </FormattersProvider>
  );
}
