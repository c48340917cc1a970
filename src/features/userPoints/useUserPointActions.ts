import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../components/overlays/ToastProvider';
import type { UserPoint, UserPointFields } from '../../domain/userPoints/userPoint';
import { useUserScope } from '../../hooks/useUserScope';
import { getIsoTime } from '../../services/clock/Clock';
import type { UserScope } from '../../services/UserScope';
import { getUserPointStore } from '../records';

export function createUserPoint(
  { userId, services }: UserScope,
  fields: UserPointFields,
  source: UserPoint['source'],
): UserPoint {
  return { ...fields, id: services.createId(), userId, createdAt: getIsoTime(services.clock), source };
}

export interface UserPointActions {
  createUserPoints(points: readonly UserPointFields[], source?: UserPoint['source']): UserPoint[];
  updateUserPoint(userPoint: UserPoint, fields: Partial<UserPointFields>): void;
  /** Shows a toast with Undo. */
  deleteUserPoint(userPoint: UserPoint): void;
}

/** None of the actions checks the subscription, because a mark in flight must always be saved. */
export function useUserPointActions(): UserPointActions {
  const { t } = useTranslation(['userPoints', 'common']);
  const scope = useUserScope();
  const showToast = useShowToast();

  return useMemo(() => {
    const store = getUserPointStore(scope);
    return {
      createUserPoints(points, source = 'manual') {
        const userPoints = points.map((fields) => createUserPoint(scope, fields, source));
        void store.saveRecords(userPoints);
        return userPoints;
      },
      updateUserPoint: (userPoint, fields) => void store.saveRecord({ ...userPoint, ...fields }),
      deleteUserPoint(userPoint) {
        void store.deleteRecord(userPoint.id);
        showToast({
          message: t('deleted', { name: userPoint.name }),
          action: { label: t('common:undo'), onPress: () => void store.saveRecord(userPoint) },
        });
      },
    };
  }, [scope, showToast, t]);
}
