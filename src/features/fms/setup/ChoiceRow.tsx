import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { Touchable } from '../../../components/Touchable';
import { colors } from '../../../config/theme';

const ICONS = {
  radio: { selected: CircleCheck, unselected: Circle },
  checkbox: { selected: SquareCheck, unselected: Square },
};

interface ChoiceRowProps {
  readonly role: keyof typeof ICONS;
  readonly title: string;
  readonly subtitle: string;
  readonly isSelected: boolean;
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function ChoiceRow({ role, onPress, ...rowProps }: ChoiceRowProps): ReactElement {
  const { title, subtitle, isSelected } = rowProps;
  const Icon = ICONS[role][isSelected ? 'selected' : 'unselected'];
  return (
    <Touchable
      isRow
      role={role}
      accessibilityLabel={title}
      accessibilityHint={subtitle}
      isSelected={isSelected}
      onPress={onPress}
    >
      <ListRow {...rowProps} trailing={<Icon size={20} color={isSelected ? colors.accent : colors.textSecondary} />} />
    </Touchable>
  );
}
