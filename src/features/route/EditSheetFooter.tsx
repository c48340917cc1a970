import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { FieldValidity } from '../../components/fields/useFieldValidity';
import { Columns } from '../../components/layout/Columns';
import { spacing } from '../../config/theme';

interface EditSheetFooterProps {
  readonly validity: FieldValidity;
  readonly onRemove: () => void;
  readonly onDone: () => void;
}

export function EditSheetFooter({ validity, onRemove, onDone }: EditSheetFooterProps): ReactElement {
  const { t } = useTranslation(['route', 'common']);
  return (
    <Columns gap={spacing.sm}>
      <Button variant="danger" icon={Trash} label={t('row.remove')} onPress={onRemove} />
      <Button variant="primary" label={t('common:done')} isDisabled={validity.hasInvalidField} onPress={onDone} />
    </Columns>
  );
}
