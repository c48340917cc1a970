import Radar from 'lucide-react-native/icons/radar';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { useFieldValidity } from '../../../components/fields/useFieldValidity';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { convertRoutePointToTarget } from '../../../domain/guidance/guidanceLeg';
import { changeSarPatternType } from '../../../domain/route/changeSarPatternType';
import { expandSarPattern } from '../../../domain/route/sarPattern';
import { convertUserPointToRoutePoint, type UserPoint } from '../../../domain/userPoints/userPoint';
import { useUserScope } from '../../../hooks/useUserScope';
import { SarPatternFields } from '../../route';
import { SarPatternPreviewLayer } from '../../routeMap';
import { FlightSheet } from '../panels/FlightSheet';
import { usePanelActions } from '../panels/panelStore';
import { getPositionStore } from '../position/positionStore';
import { useFlightActions } from '../state/flightActions';

/** Starts a SAR pattern that commences at `userPoint`. The saved mission is not changed. */
export function SearchPanel({ userPoint }: { readonly userPoint: UserPoint }): ReactElement {
  const { t } = useTranslation('flight');
  const { closePanel } = usePanelActions();
  const { goDirectTo } = useFlightActions();
  const validity = useFieldValidity();
  const scope = useUserScope();
  const [pattern, setPattern] = useState(() => {
    const courseTrueDeg = Math.round(getPositionStore(scope).getState().ownship?.trackTrueDeg ?? 0);
    return changeSarPatternType({ courseTrueDeg, turnDirection: 'right' }, 'expandingSquare');
  });
  const path = useMemo(() => [userPoint, ...expandSarPattern(userPoint, pattern)], [pattern, userPoint]);

  function startSearch(): void {
    goDirectTo(convertRoutePointToTarget(convertUserPointToRoutePoint(userPoint)), pattern);
    closePanel();
  }

  return (
    <>
      <SarPatternPreviewLayer path={path} />
      <FlightSheet
        title={t('marks.searchTitle', { name: userPoint.name })}
        footer={
          <Button
            size="flight"
            variant="primary"
            icon={Radar}
            label={t('marks.startSearch')}
            isDisabled={validity.hasInvalidField}
            onPress={startSearch}
          />
        }
      >
        <ScrollContent>
          <SarPatternFields size="flight" pattern={pattern} onChange={setPattern} validity={validity} />
        </ScrollContent>
      </FlightSheet>
    </>
  );
}
