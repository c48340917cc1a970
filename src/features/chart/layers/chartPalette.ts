import { mapColors } from '../../../config/theme';

export type ChartPalette = Readonly<Record<keyof typeof DAY_PALETTE, string>>;

const DAY_PALETTE = {
  /** Also the fill of an outlined symbol. */
  casing: mapColors.casing,
  site: mapColors.site,
  navaid: mapColors.navaid,
  airway: mapColors.airway,
  controlledAirspace: mapColors.controlledAirspace,
  specialUseAirspace: mapColors.restrictedAirspace,
  obstacle: mapColors.obstacle,
  town: mapColors.townLabel,
};

const NIGHT_PALETTE: ChartPalette = {
  casing: mapColors.nightHalo,
  site: mapColors.nightSymbol,
  navaid: mapColors.nightSymbol,
  airway: mapColors.nightAirway,
  controlledAirspace: mapColors.nightSymbol,
  specialUseAirspace: mapColors.nightRestricted,
  obstacle: mapColors.nightObstacle,
  town: mapColors.nightLabel,
};

export function getChartPalette(isNight: boolean): ChartPalette {
  return isNight ? NIGHT_PALETTE : DAY_PALETTE;
}
