import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import type { AirwayEdition } from '../../../domain/ifr/airwayNetwork';
import type { PlanSector } from '../../../domain/plan/missionPlan';
import { useMissionEditor } from '../../missionEditor';
import { EquipmentNotice } from '../EquipmentNotice';
import { useIsExpired } from '../useIsExpired';
import { OptionCard } from './OptionCard';
import { OptionChecks } from './OptionChecks';
import { OptionLegs } from './OptionLegs';
import type { OptionSelection } from './optionSelection';

interface OptionListProps extends OptionSelection {
  readonly sector: PlanSector;
  readonly edition: AirwayEdition | null;
  readonly header: ReactNode;
}

export function OptionList({
  options,
  selectedIndex,
  onSelect,
  sector,
  edition,
  header,
}: OptionListProps): ReactElement {
  const { t } = useTranslation('ifr');
  const { aircraft } = useMissionEditor().plan;
  const isExpired = useIsExpired(sector.takeOff.timeMs);
  const scrollRef = useRef<ScrollView>(null);
  const cardOffsets = useRef<number[]>([]);
  const pressedIndex = useRef(selectedIndex);
  const selectedOption = options[selectedIndex];

  // Only a selection made on the map scrolls the list.
  useEffect(() => {
    if (selectedIndex !== pressedIndex.current) scrollRef.current?.scrollTo({ y: cardOffsets.current[selectedIndex] });
    pressedIndex.current = selectedIndex;
  }, [selectedIndex]);

  function selectCard(optionIndex: number): void {
    pressedIndex.current = optionIndex;
    onSelect(optionIndex);
  }

  return (
    <ScrollContent ref={scrollRef} contentContainerStyle={styles.content}>
      {header}
      <EquipmentNotice aircraft={aircraft} />
      {options.map((option, optionIndex) => (
        <View
          key={optionIndex}
          onLayout={({ nativeEvent }) => (cardOffsets.current[optionIndex] = nativeEvent.layout.y)}
        >
          <OptionCard
            option={option}
            optionIndex={optionIndex}
            isSelected={optionIndex === selectedIndex}
            onSelect={() => selectCard(optionIndex)}
          >
            <OptionLegs option={option} expiredCycle={edition && isExpired(edition) ? edition.cycle : null} />
          </OptionCard>
        </View>
      ))}
      {selectedOption && edition && (
        <>
          <OptionChecks option={selectedOption} sector={sector} edition={edition} />
          <AppText variant="secondary" align="center">
            {t('checks.credit', { credit: edition.credit })}
          </AppText>
        </>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6 },
});
