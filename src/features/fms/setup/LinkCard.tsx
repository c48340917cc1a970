import Cable from 'lucide-react-native/icons/cable';
import Wifi from 'lucide-react-native/icons/wifi';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { TextField } from '../../../components/fields/TextField';
import { FMS_LINK_KINDS, type FmsLinkKind } from '../../../services/fms/FmsLink';
import { parseWirelessAddress } from '../../../services/fms/parseWirelessAddress';

const LINK_ICONS = { cable: Cable, wireless: Wifi };
const MAX_ADDRESS_LENGTH = 200;

interface LinkCardProps {
  readonly linkKind: FmsLinkKind;
  readonly address: string;
  readonly onLinkKindChange: (linkKind: FmsLinkKind) => void;
  readonly onAddressChange: (address: string) => void;
  readonly onAddressBlur: () => void;
}

export function LinkCard({
  linkKind,
  address,
  onLinkKindChange,
  onAddressChange,
  onAddressBlur,
}: LinkCardProps): ReactElement {
  const { t } = useTranslation('fms');
  const [isEditing, setIsEditing] = useState(false);
  const hasError = !isEditing && address !== '' && parseWirelessAddress(address) === null;
  return (
    <Card title={t('link.label')}>
      <SegmentedControl
        isLabelHidden
        label={t('link.label')}
        hint={linkKind === 'cable' ? t('link.cableHint') : undefined}
        options={FMS_LINK_KINDS.map((kind) => ({ value: kind, label: t(`link.${kind}`), icon: LINK_ICONS[kind] }))}
        value={linkKind}
        onChange={onLinkKindChange}
      />
      {linkKind === 'wireless' && (
        <TextField
          label={t('link.address')}
          placeholder={t('link.addressPlaceholder')}
          hint={t('link.addressHint')}
          error={hasError ? t('link.addressInvalid') : undefined}
          inputMode="url"
          autoCapitalize="none"
          enterKeyHint="done"
          maxLength={MAX_ADDRESS_LENGTH}
          value={address}
          onChangeText={onAddressChange}
          onFocus={() => setIsEditing(true)}
          onBlur={() => {
            setIsEditing(false);
            onAddressBlur();
          }}
        />
      )}
    </Card>
  );
}
