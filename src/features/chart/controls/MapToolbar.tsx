import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Panel } from '../../../components/layout/Panel';
import { radii } from '../../../config/theme';

interface MapToolbarProps {
  /** Uses the in-flight touch target size. */
  readonly isLarge?: boolean;
  readonly style?: StyleProp<ViewStyle>;
  readonly children: ReactNode;
}

interface MapToolbarButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly isDisabled?: boolean;
  readonly isSelected?: boolean;
}

export const ToolbarSizeContext = createContext<'regular' | 'flight'>('regular');

/** A vertical pill of map buttons. */
export function MapToolbar({ isLarge = false, style, children }: MapToolbarProps): ReactElement {
  return (
    <Panel role="toolbar" style={[styles.toolbar, !isLarge && styles.regularToolbar, style]}>
      <ToolbarSizeContext value={isLarge ? 'flight' : 'regular'}>{children}</ToolbarSizeContext>
    </Panel>
  );
}

export function MapToolbarButton({ label, ...buttonProps }: MapToolbarButtonProps): ReactElement {
  return (
    <IconButton variant="plain" size={useContext(ToolbarSizeContext)} accessibilityLabel={label} {...buttonProps} />
  );
}

const styles = StyleSheet.create({
  toolbar: { borderRadius: radii.rail },
  regularToolbar: { gap: 2, padding: 3 },
});
