import { useMemo } from 'react';

import { applyOpacity, useMapLayer } from '../../components/map';
import { mapColors } from '../../config/theme';
import type { TracePath } from '../../domain/traces/traceSegments';

const STROKE = { color: mapColors.trace, width: 2.5 };
const CASING = { color: applyOpacity(mapColors.casing, 0.8), width: 4 };

export function TraceLayer({ path }: { readonly path: TracePath }): null {
  const content = useMemo(
    () => ({ lines: path.map((chunk) => ({ path: chunk, stroke: STROKE, casing: CASING })) }),
    [path],
  );
  useMapLayer('top', content);
  return null;
}
