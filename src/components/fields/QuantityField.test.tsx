import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { DEFAULT_UNIT_PREFERENCES } from '../../domain/units/unitPreferences';
import { FormattersProvider } from '../FormattersProvider';
import { QuantityField } from './QuantityField';
import { useFieldValidity } from './useFieldValidity';

function WeightForm({ weightUnit = 'kg' }) {
  const [weightKg, setWeightKg] = useState(80);
  const validity = useFieldValidity();
  return (
    <FormattersProvider units={{ ...DEFAULT_UNIT_PREFERENCES, weight: weightUnit }}>
      <QuantityField
        label="Weight"
        kind="weight"
        min={0}
        max={2000}
        value={weightKg}
        onChange={setWeightKg}
        validity={validity}
      />
      <Text>{`Stored ${weightKg.toFixed(2)}`}</Text>
      <Text>{validity.hasInvalidField ? 'Form invalid' : 'Form valid'}</Text>
    </FormattersProvider>
  );
}

function typeWeight(text) {
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(screen.getByLabelText('Weight'), text.slice(0, length));
  }
}

it('restores the previous value when a valid prefix becomes an ambiguous entry', () => {
  render(<WeightForm />);

  typeWeight('1,250');

  expect(screen.getByText('Stored 80.00')).toBeOnTheScreen();
});

it('reports an invalid entry to its form', () => {
  render(<WeightForm />);

  typeWeight('21o0');

  expect(screen.getByText('Form invalid')).toBeOnTheScreen();
});

it('keeps 2000 lb unchanged when the unit is switched ten times', () => {
  render(<WeightForm weightUnit="lb" />);
  typeWeight('2000');

  for (let switchCount = 1; switchCount <= 10; switchCount += 1) {
    screen.rerender(<WeightForm weightUnit={switchCount % 2 === 0 ? 'lb' : 'kg'} />);
  }

  expect(screen.getByText('Stored 907.18')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('2000');
});
