import Plus from 'lucide-react-native/icons/plus';

import type { ButtonProps } from '../../../../components/Button';
import { i18n } from '../../../../config/i18n/i18n';

export function createAddRowAction(tableLabel: string, onPress: () => void): ButtonProps {
  return {
    icon: Plus,
    label: i18n.t('table.addRow', { ns: 'aircraft' }),
    accessibilityLabel: i18n.t('table.addRowLabel', { ns: 'aircraft', table: tableLabel }),
    onPress,
  };
}
