import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow, type ListRowProps } from '../ListRow';
import { Sheet } from './Sheet';

export interface MenuAction extends ListRowProps {
  readonly onPress: () => void;
}

interface ActionMenuProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly actions: readonly MenuAction[];
  readonly onClose: () => void;
}

/** A sheet of actions that closes when one is chosen. */
export function ActionMenu({ title, subtitle, actions, onClose }: ActionMenuProps): ReactElement {
  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <View style={styles.list}>
        {actions.map((action, actionIndex) => (
          <ListRow
            key={actionIndex}
            {...action}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
});
