import { strFromU8 } from 'fflate';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/AppText';
import { Button } from '../../src/components/Button';
import { Card } from '../../src/components/Card';
import { ChoiceChips } from '../../src/components/fields/ChoiceChips';
import type { ChoiceOption } from '../../src/components/fields/choiceOption';
import { useServices } from '../../src/hooks/useServices';
import type { FmsLinkFault } from '../services/FakeFmsLink';
import { simulatedFmsLink } from '../services/simulatedFmsLink';

const FAULT_OPTIONS: readonly ChoiceOption<FmsLinkFault>[] = [
  { value: 'none', label: 'Connected' },
  { value: 'disconnected', label: 'Disconnected' },
  { value: 'refusal', label: 'Refuses writes' },
  { value: 'dropOut', label: 'Drops mid-transfer' },
  { value: 'truncation', label: 'Truncates files' },
];

/** Renders nothing on a device, where the links are real. */
export function FmsLinkSection(): ReactElement | null {
  const { fmsLinks } = useServices();
  const { store } = simulatedFmsLink;
  const { fault, files } = useStore(store);
  if (fmsLinks.cable !== simulatedFmsLink) return null;

  const fileEntries = Object.entries(files);
  return (
    <Card title="FMS link">
      <ChoiceChips
        label="Simulated card"
        options={FAULT_OPTIONS}
        value={fault}
        onChange={(selectedFault) => store.setState({ fault: selectedFault })}
      />
      {fileEntries.map(([path, bytes]) => (
        <View key={path}>
          <AppText variant="strong">{path}</AppText>
          <AppText variant="secondary" numberOfLines={6} selectable>
            {strFromU8(bytes)}
          </AppText>
        </View>
      ))}
      {fileEntries.length > 0 && <Button label="Erase the card" onPress={() => store.setState({ files: {} })} />}
    </Card>
  );
}
