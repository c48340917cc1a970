import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../config/theme';
import type { Station } from '../../../domain/aircraft/loadingData';
import { computeCabinLayout } from './cabinLayout';
import { Fuselage } from './Fuselage';
import { StationCell, type StationContent } from './StationCell';

interface CabinPlanProps {
  readonly stations: readonly Station[];
  readonly getContent: (station: Station) => StationContent;
}

export function CabinPlan({ stations, getContent }: CabinPlanProps): ReactElement {
  const layout = useMemo(() => computeCabinLayout(stations), [stations]);
  return (
    <View style={[styles.plan, { width: layout.width }]}>
      <View>
        <Fuselage layout={layout} />
        {layout.cells.map(({ station, ...frame }) => (
          <StationCell key={station.id} station={station} {...getContent(station)} style={[styles.cell, frame]} />
        ))}
      </View>
      {layout.otherStations.length > 0 && (
        <View style={styles.otherStations}>
          {layout.otherStations.map((station) => (
            <StationCell key={station.id} station={station} {...getContent(station)} style={styles.otherStation} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plan: { alignSelf: 'center', gap: spacing.sm },
  cell: { position: 'absolute' },
  otherStations: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: spacing.lg },
  otherStation: { flexGrow: 1, flexBasis: 110 },
});
