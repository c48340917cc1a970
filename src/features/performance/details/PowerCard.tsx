import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import type { Tone } from '../../../config/theme';
import type { AircraftModel } from '../../../domain/aircraft/mergeOperatorData';
import type { Power } from '../../../domain/performance/power';
import { computeCheckCeiling, computeCheckPower } from '../../../domain/plan/hoverDetails';
import type { CruiseCheck, HoverCheck } from '../../../domain/plan/planRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { formatCeiling, formatPower } from '../performanceText';
import { DetailLine } from './DetailLine';

interface PowerCardProps {
  readonly model: AircraftModel;
  readonly check: HoverCheck;
  readonly cruiseChecks: readonly CruiseCheck[];
}

function getNoDataTone(power: Power | null): Tone | undefined {
  return !power || power.requiredPct === null ? 'neutral' : undefined;
}

export function PowerCard({ model, check, cruiseChecks }: PowerCardProps): ReactElement {
  const { t } = useTranslation('performance');
  const formatters = useFormatters();
  const { formatQuantity } = formatters;
  const ceiling = computeCheckCeiling(model, check);
  const hoverPower = computeCheckPower(model, check);

  return (
    <Card title={t('details.power')}>
      <DetailLine
        label={t('details.ceiling')}
        note={t('details.ceilingNote')}
        value={formatCeiling(ceiling, (altFt) => formatQuantity('altitude', altFt, { rounding: 'down' }))}
        tone={ceiling.status === 'noData' ? 'neutral' : undefined}
      />
      <DetailLine
        label={t('details.hoverTorque')}
        note={t('details.takeOffRating')}
        value={formatPower(hoverPower, false, formatters)}
        tone={getNoDataTone(hoverPower)}
      />
      {cruiseChecks.map(({ air, trueAirspeedKt, power, vne }, index) => (
        <Fragment key={index}>
          <DetailLine
            label={t('details.cruiseTorque', { speed: formatQuantity('speed', trueAirspeedKt) })}
            note={t('details.continuousRating', { altitude: formatQuantity('altitude', air.altFt) })}
            value={formatPower(power, power.isExceeded, formatters)}
            tone={power.isExceeded ? 'danger' : getNoDataTone(power)}
          />
          {vne && (
            <DetailLine
              label={t('details.vne')}
              note={t('details.calibrated', { speed: formatQuantity('speed', vne.calibratedAirspeedKt) })}
              value={formatQuantity('speed', vne.vneKt, { rounding: 'down' })}
              tone={vne.isExceeded ? 'danger' : undefined}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
