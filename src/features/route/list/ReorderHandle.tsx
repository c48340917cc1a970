import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { colors, sizes } from '../../../config/theme';
import type { Waypoint } from '../../../domain/mission/mission';

interface ReorderHandleProps {
  readonly waypoint: Waypoint;
  readonly onReorder: (fromIndex: number, toIndex: number) => void;
}

/** Starts a drag on touch. Screen readers get Move up and Move down instead. */
export function ReorderHandle({ waypoint: { name, seq }, onReorder }: ReorderHandleProps): ReactElement {
  const { t } = useTranslation('route');
  const startDrag = useReorderableDrag();
  return (
    <Pressable
      role="button"
      aria-label={t('row.reorder', { name })}
      accessibilityActions={[
        { name: 'moveUp', label: t('row.moveUp') },
        { name: 'moveDown', label: t('row.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onReorder(seq, nativeEvent.actionName === 'moveUp' ? seq - 1 : seq + 1)
      }
      onPressIn={startDrag}
      style={styles.handle}
    >
      <GripVertical size={18} color={colors.textSecondary} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
