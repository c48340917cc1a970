import { useEffect, useState } from 'react';

import type { LatLon } from '../../../domain/geodesy/latLon';
import { METRES_PER_FOOT } from '../../../domain/units/conversionFactors';
import { useElevationReader } from '../../packs';

/** Returns null while the elevation loads, and where no installed pack has it. */
export function useGroundElevationFt(position: LatLon): number | null {
  const elevationReader = useElevationReader();
  const [sample, setSample] = useState<{ position: LatLon; elevationM: number | null } | null>(null);

  useEffect(() => {
    elevationReader.loadSampler([position]).then(
      (sampler) => setSample({ position, elevationM: sampler.getElevationM(position) }),
      () => setSample(null),
    );
  }, [elevationReader, position]);

  return sample?.position === position && sample.elevationM !== null ? sample.elevationM / METRES_PER_FOOT : null;
}
