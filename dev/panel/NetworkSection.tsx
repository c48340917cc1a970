import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '../../src/components/Card';
import { SegmentedControl } from '../../src/components/fields/SegmentedControl';
import { SwitchRow } from '../../src/components/fields/SwitchRow';
import { devSettingsStore } from './devSettingsStore';

const LATENCY_OPTIONS = [
  { value: 0, label: 'None' },
  { value: 1000, label: '1 s' },
  { value: 10_000, label: '10 s' },
];

export function NetworkSection(): ReactElement {
  const settings = useStore(devSettingsStore);
  return (
    <Card title="Network">
      <SwitchRow
        label="Offline"
        value={settings.isOffline}
        onChange={(isOffline) => devSettingsStore.setState({ isOffline })}
      />
      <SwitchRow
        label="Server fails"
        value={settings.isServerFailing}
        onChange={(isServerFailing) => devSettingsStore.setState({ isServerFailing })}
      />
      <SegmentedControl
        label="Latency"
        options={LATENCY_OPTIONS}
        value={settings.latencyMs}
        onChange={(latencyMs) => devSettingsStore.setState({ latencyMs })}
      />
    </Card>
  );
}
