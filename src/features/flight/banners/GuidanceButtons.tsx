import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { colors, radii } from '../../../config/theme';
import { solveGeodesic } from '../../../domain/geodesy/geodesic';
import { usePosition } from '../position/positionStore';
import { useFlightActions } from '../state/flightActions';
import { useFlight } from '../state/flightStore';

const NEXT_BUTTON_RADIUS_NM = 2;

/** Next appears in a search and near a hover or landing point; the Route panel always has it. */
export function GuidanceButtons(): ReactElement {
  const { t } = useTranslation('flight');
  const { activateNextLeg, resumeRoute } = useFlightActions();
  const { active, flight, routeLegs } = useFlight((context) => context);
  const stopPosition = active?.leg.stopKind ? active.leg.to : null;
  const isNearStop = usePosition(
    ({ ownship }) =>
      ownship !== null &&
      stopPosition !== null &&
      solveGeodesic(ownship, stopPosition).distanceNm <= NEXT_BUTTON_RADIUS_NM,
  );
  const { diversion, direct } = flight.guidance;

  return (
    <>
      {active?.nextLeg && (isNearStop || active.leg.pattern !== null) && (
        <Button
          size="flight"
          icon={SkipForward}
          label={t('guidance.next')}
          onPress={activateNextLeg}
          style={styles.button}
        />
      )}
      {(diversion ?? direct) && (
        <Button
          size="flight"
          icon={Undo2}
          label={t(routeLegs.length > 0 ? 'guidance.resumeRoute' : 'guidance.cancelDirect')}
          onPress={resumeRoute}
          style={styles.button}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.panel, backgroundColor: colors.panel },
});
