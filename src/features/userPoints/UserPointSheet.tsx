import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useImperativeHandle, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useFieldValidity } from '../../components/fields/useFieldValidity';
import { Columns } from '../../components/layout/Columns';
import { useMapCamera } from '../../components/map';
import { Sheet } from '../../components/overlays/Sheet';
import { spacing } from '../../config/theme';
import type { UserPoint } from '../../domain/userPoints/userPoint';
import { useFormatters } from '../../hooks/useFormatters';
import { ReadOnlyNotice, useSubscription } from '../account';
import { RouteCursorLayer } from '../routeMap';
import { UserPointFormFields } from './UserPointFormFields';
import { useUserPointActions } from './useUserPointActions';
import { useUserPointForm, type UserPointForm, type UserPointSubject } from './useUserPointForm';

/** Lets the screen that owns the map's gestures pass a tapped position to the form. */
export type UserPointSheetHandle = Pick<UserPointForm, 'setPosition' | 'dirty'>;

interface UserPointSheetProps {
  readonly subject: UserPointSubject;
  readonly onClose: () => void;
  readonly ref?: Ref<UserPointSheetHandle>;
}

export function UserPointSheet({ subject, onClose, ref }: UserPointSheetProps): ReactElement {
  const { t } = useTranslation(['userPoints', 'common']);
  const { formatDateTime } = useFormatters();
  const { deleteUserPoint } = useUserPointActions();
  const isReadOnly = !useSubscription().isActive;
  const camera = useMapCamera();
  const validity = useFieldValidity();
  const form = useUserPointForm(subject, onClose);
  const { userPoint, position } = form;

  useImperativeHandle(ref, () => form);
  useEffect(() => {
    if (position) camera.revealPosition(position);
  }, [camera, position]);

  function deleteAndClose(storedPoint: UserPoint): void {
    deleteUserPoint(storedPoint);
    onClose();
  }

  const buttons = (
    <Columns gap={spacing.sm}>
      {userPoint && (
        <Button variant="danger" icon={Trash} label={t('common:delete')} onPress={() => deleteAndClose(userPoint)} />
      )}
      <Button
        variant="primary"
        label={t('common:save')}
        isDisabled={validity.hasInvalidField}
        onPress={form.handleSubmit}
      />
    </Columns>
  );

  return (
    <>
      <RouteCursorLayer position={position} />
      <Sheet
        title={userPoint?.name ?? t('form.newTitle')}
        subtitle={
          userPoint?.source === 'inflightMark'
            ? `${t('inflightMark')} · ${formatDateTime(userPoint.createdAt)}`
            : undefined
        }
        isModal={false}
        hasUnsavedChanges={form.dirty}
        onClose={onClose}
        footer={isReadOnly ? <ReadOnlyNotice /> : buttons}
      >
        <UserPointFormFields form={form} validity={validity} isDisabled={isReadOnly} />
      </Sheet>
    </>
  );
}
