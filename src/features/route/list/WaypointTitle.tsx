import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { colors } from '../../../config/theme';
import type { Waypoint } from '../../../domain/mission/mission';
import type { WaypointNote } from './describeWaypoint';

interface WaypointTitleProps {
  readonly waypoint: Waypoint;
  readonly notes: readonly WaypointNote[];
}

/** The description takes the width that remains. Notes that do not fit beside the name wrap below it. */
export function WaypointTitle({ waypoint: { name, description }, notes }: WaypointTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="strong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <AppText variant="secondary" numberOfLines={1} style={styles.description}>
        {description}
      </AppText>
      {notes.map(({ icon: Icon, figure }, noteIndex) => (
        <View key={noteIndex} style={styles.note}>
          <Icon size={12} color={colors.textSecondary} />
          {figure !== undefined && (
            <AppText variant="secondary" style={styles.figure}>
              {figure}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  description: { flex: 1 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  figure: { fontSize: 11 },
});
