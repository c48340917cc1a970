import type { ReactElement } from 'react';

import { Notice } from '../../../components/Notice';
import type { MissionPlan } from '../../../domain/plan/missionPlan';
import type { Sigmet } from '../../../domain/weather/aeroReport';
import type { WeatherSet } from '../../../domain/weather/weatherSet';
import { describeSigmetCoverage } from './describeReports';
import { SigmetCard } from './SigmetCard';

interface RouteSigmetsProps {
  readonly plan: MissionPlan;
  readonly weatherSet: WeatherSet;
  readonly sigmets: readonly Sigmet[];
}

export function RouteSigmets({ plan, weatherSet, sigmets }: RouteSigmetsProps): ReactElement {
  const coverage = describeSigmetCoverage(plan, weatherSet, sigmets);
  return (
    <>
      {sigmets.map((sigmet, index) => (
        <SigmetCard key={index} sigmet={sigmet} isOnRoute />
      ))}
      {coverage && <Notice {...coverage} />}
    </>
  );
}
