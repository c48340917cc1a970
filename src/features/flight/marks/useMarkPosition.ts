import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useUserScope } from '../../../hooks/useUserScope';
import { getUserPointStore } from '../../records';
import { useUserPointActions } from '../../userPoints';
import { getPositionStore, selectCurrentOwnship } from '../position/positionStore';
import { setFlightMessage } from '../state/messageStore';

/** Returns a function that saves the present position as a user point with a numbered name. */
export function useMarkPosition(): () => void {
  const { t } = useTranslation('flight');
  const scope = useUserScope();
  const { formatQuantity } = useFormatters();
  const { createUserPoints } = useUserPointActions();

  function findUnusedName(): string {
    const usedNames = new Set(
      getUserPointStore(scope)
        .listRecords()
        .map(({ name }) => name),
    );
    let number = 1;
    while (usedNames.has(t('marks.defaultName', { number }))) number += 1;
    return t('marks.defaultName', { number });
  }

  return function markPosition() {
    const ownship = selectCurrentOwnship(getPositionStore(scope).getState());
    if (!ownship) return setFlightMessage(scope, { kind: 'needsPosition' });

    const { lat, lon, altFt } = ownship;
    const name = findUnusedName();
    // `elevationFt` is the ground's, so the aircraft's altitude goes into the notes.
    const notes = altFt === null ? '' : t('marks.notes', { altitude: formatQuantity('altitude', altFt) });
    const [userPoint] = createUserPoints(
      [{ name, lat, lon, notes, elevationFt: null, isLandingSite: false }],
      'inflightMark',
    );
    if (userPoint) setFlightMessage(scope, { kind: 'marked', userPointId: userPoint.id, name });
    scope.services.cockpit.vibrateConfirmation();
  };
}
