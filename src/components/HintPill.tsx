import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../config/theme';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Panel } from './layout/Panel';

interface HintPillProps {
  readonly hint: string;
  readonly action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** Floats over the map while a tap on it places a point. */
export function HintPill({ hint, action }: HintPillProps): ReactElement {
  return (
    <Panel style={styles.pill}>
      <Crosshair size={18} color={colors.accent} />
      <AppText variant="strong" role="status" style={styles.hint}>
        {hint}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: 14,
    borderRadius: radii.rail,
  },
  hint: { flexShrink: 1, paddingLeft: spacing.sm, paddingRight: spacing.md },
  action: { borderRadius: radii.pill },
});
