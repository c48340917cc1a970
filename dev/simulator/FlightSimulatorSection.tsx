import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { SegmentedControl } from '../../src/components/fields/SegmentedControl';
import { SwitchRow } from '../../src/components/fields/SwitchRow';
import { useEndFlight } from '../../src/features/flight';
import { LOW_FLIGHT_OFFSET_FT } from './FlightSimulator';
import { simulatorStore } from './simulatorStore';

const SPEED_UP_OPTIONS = [0, 1, 5, 20].map((value) => ({ value, label: value === 0 ? 'Freeze' : `${value}×` }));
const SOURCE_OPTIONS = [
  { value: 'onboard', label: 'Onboard' },
  { value: 'tablet', label: 'Tablet' },
  { value: null, label: 'Drop-out' },
] as const;

export function FlightSimulatorSection(): ReactElement {
  const state = useStore(simulatorStore);
  const endFlight = useEndFlight();

  function resetSimulation(): void {
    void endFlight().then(() => simulatorStore.setState({ aircraft: null, clockOffsetMs: 0 }));
  }

  return (
    <Card title="Simulated flight">
      <AppText variant="secondary">
        Open a mission with Fly and the aircraft follows its guidance. A speed-up also advances the clock.
      </AppText>
      <SegmentedControl
        label="Speed-up"
        options={SPEED_UP_OPTIONS}
        value={state.speedUp}
        onChange={(speedUp) => simulatorStore.setState({ speedUp })}
      />
      <SegmentedControl
        label="Position"
        options={SOURCE_OPTIONS}
        value={state.source}
        onChange={(source) => simulatorStore.setState({ source })}
      />
      <SwitchRow
        label={`Fly ${LOW_FLIGHT_OFFSET_FT} ft below the plan`}
        value={state.isFlyingLow}
        onChange={(isFlyingLow) => simulatorStore.setState({ isFlyingLow })}
      />
      <SwitchRow
        label="Location permission denied"
        value={state.isLocationDenied}
        onChange={(isLocationDenied) => simulatorStore.setState({ isLocationDenied })}
      />
      <Button label="Reset flight and clock" onPress={resetSimulation} />
    </Card>
  );
}
