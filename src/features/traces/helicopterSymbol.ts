import { applyOpacity, createCirclePath, type MapSymbol } from '../../components/map';
import { mapColors } from '../../config/theme';

const ROTOR_RADIUS_DP = 25;
/** Plan view, nose up, with the rotor mast at the origin: cabin, tail boom and stabilizer. */
const AIRFRAME_PATH =
  'M0 -19C5.5 -19 8 -12 8 -5C8 2 5 8 2 11L1.6 28H8V32H-8V28H-1.6L-2 11C-5 8 -8 2 -8 -5C-8 -12 -5.5 -19 0 -19Z';

function createHelicopterSymbol(color: string, opacity: number): MapSymbol {
  return {
    radius: 34,
    shapes: [
      {
        path: createCirclePath(ROTOR_RADIUS_DP),
        fillColor: applyOpacity(color, 0.22 * opacity),
        stroke: { color: applyOpacity(color, opacity), width: 1.5 },
      },
      {
        path: AIRFRAME_PATH,
        fillColor: applyOpacity(color, opacity),
        stroke: { color: applyOpacity(mapColors.casing, opacity), width: 1.4 },
      },
    ],
  };
}

export const HELICOPTER_SYMBOL = createHelicopterSymbol(mapColors.ownship, 1);
/** The last known position. */
export const DIMMED_HELICOPTER_SYMBOL = createHelicopterSymbol(mapColors.townLabel, 0.5);
