import type { Formatters } from '../../../config/createFormatters';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { WarningCause } from '../../../domain/plan/warningCause';
import * as fuel from './describeFuelWarnings';
import * as load from './describeLoadWarnings';
import * as performance from './describePerformanceWarnings';
import * as route from './describeRouteWarnings';
import * as weather from './describeWeatherWarnings';
import { createTextContext, type WarningText } from './textContext';

/** The one wording of a warning, for the screens, the acknowledgement and the documents. */
export function describeWarning(warning: WarningCause, plan: MissionPlan, formatters: Formatters): WarningText {
  const context = createTextContext(warning.waypointIds, plan, formatters);
  switch (warning.kind) {
    case 'tooFewWaypoints':
      return context.t('route.tooFewWaypoints', { returnObjects: true });
    case 'legNotFlyable':
      return route.describeLegNotFlyable(warning, context);
    case 'timeConstraintMissed':
      return route.describeTimeConstraintMissed(warning, context);
    case 'belowSafeAltitude':
      return route.describeBelowSafeAltitude(warning, context);
    case 'noTerrainData':
      return route.describeNoTerrainData(warning, context);
    case 'visualTerrainSeparation':
      return route.describeVisualSeparation(warning, context);
    case 'restrictedAirspace':
      return route.describeRestrictedAirspace(warning, context);
    case 'navdbNotCurrent':
      return route.describeNavdbNotCurrent(warning, context);
    case 'fuelExhausted':
    case 'fuelBelowReserve':
    case 'belowMinimumFuel':
      return fuel.describeFuelShortfall(warning, context);
    case 'fuelAboveCapacity':
      return fuel.describeFuelAboveCapacity(warning, context);
    case 'overMtow':
      return load.describeOverMtow(warning, context);
    case 'outsideEnvelope':
      return load.describeOutsideEnvelope(warning, context);
    case 'stationOverload':
      return load.describeStationOverload(warning, context);
    case 'sharedSeat':
      return load.describeSharedSeat(warning, context);
    case 'noCrew':
      return load.describeNoCrew(context);
    case 'noItemArm':
      return load.describeNoItemArm(warning, context);
    case 'noCgData':
      return load.describeNoCgData(warning, context);
    case 'hoverLimit':
      return performance.describeHoverLimit(warning, context);
    case 'hoverWorstCase':
      return performance.describeHoverWorstCase(warning, context);
    case 'hoverNotSubstantiated':
      return performance.describeHoverNotSubstantiated(warning, context);
    case 'noHoverData':
      return performance.describeNoHoverData(warning, context);
    case 'powerExceeded':
      return performance.describePowerExceeded(warning, context);
    case 'vneExceeded':
      return performance.describeVneExceeded(warning, context);
    case 'outsideVneChart':
      return performance.describeOutsideVneChart(warning, context);
    case 'noWeather':
      return weather.describeNoWeather(warning, context);
    case 'outsideForecast':
      return weather.describeOutsideForecast(context);
    case 'staleWeather':
      return weather.describeStaleWeather(warning, context);
    case 'sigmet':
      return weather.describeSigmet(warning, context);
    case 'sigmetsUnknown':
      return weather.describeSigmetsUnknown(warning, context);
  }
}
