import type { PositionDecoder, PositionFix } from '../../domain/position/positionFix';
import { createGdl90MessageReader } from './gdl90Framing';
import { type Gdl90Message, parseGdl90Message } from './parseGdl90Message';

/** A geometric altitude is sent once a second and ownship reports at up to 5 Hz. */
const MAX_REPORTS_PER_ALTITUDE = 5;

/**
 * Returns one fix per ownship report. The geometric altitude is a separate message: when the previous report was
 * followed by one, a report is held until its own arrives or the next cycle starts.
 */
export function createGdl90Decoder(): PositionDecoder {
  const readMessages = createGdl90MessageReader();
  let geometricAltFt: number | null = null;
  let reportCountSinceAltitude = 0;
  let declaredDatum: 'msl' | 'ellipsoid' | null = null;
  let isStratux = false;
  let isPositionValid = true;
  let isReportLastInCycle = false;
  let isAltitudeExpected = false;
  let heldFix: PositionFix | null = null;

  function applyGeometricAltitude(fix: PositionFix): PositionFix {
    if (geometricAltFt === null || reportCountSinceAltitude > MAX_REPORTS_PER_ALTITUDE) return fix;
    // The ICD specifies the ellipsoid. Stratux releases that declare no datum send sea level.
    return { ...fix, altFt: geometricAltFt, altitudeDatum: declaredDatum ?? (isStratux ? 'msl' : 'ellipsoid') };
  }

  function releaseHeldFix(): PositionFix[] {
    const fixes = heldFix ? [applyGeometricAltitude(heldFix)] : [];
    heldFix = null;
    return fixes;
  }

  function handleOwnshipReport(fix: PositionFix | null): PositionFix[] {
    const earlierFixes = releaseHeldFix();
    const shouldHold = isAltitudeExpected;
    heldFix = isPositionValid ? fix : null;
    reportCountSinceAltitude += 1;
    isReportLastInCycle = true;
    isAltitudeExpected = false;
    return shouldHold ? earlierFixes : [...earlierFixes, ...releaseHeldFix()];
  }

  function handleMessage(message: Gdl90Message | null): PositionFix[] {
    switch (message?.kind) {
      case 'ownship':
        return handleOwnshipReport(message.fix);
      case 'geometricAltitude':
        geometricAltFt = message.altFt;
        reportCountSinceAltitude = 0;
        isAltitudeExpected = isReportLastInCycle;
        return releaseHeldFix();
      case 'heartbeat':
        isPositionValid = message.isPositionValid;
        isReportLastInCycle = false;
        return releaseHeldFix();
      case 'deviceId':
        declaredDatum = message.isAltitudeAboveSeaLevel ? 'msl' : 'ellipsoid';
        return [];
      case 'stratuxHeartbeat':
        isStratux = true;
        return [];
      case undefined:
        return [];
    }
  }

  return { decodeBytes: (bytes) => readMessages(bytes).map(parseGdl90Message).flatMap(handleMessage) };
}
