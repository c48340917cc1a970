import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { SelectField } from '../../components/fields/SelectField';
import type { MissionPlan, PlanSector } from '../../domain/plan/missionPlan';
import { formatSectorName } from './formatSectorName';
import { useIfrSettings } from './ifrSettingsStore';

/** Longer labels do not fit side by side on a phone. */
const MAX_SEGMENTED_TEXT_LENGTH = 34;

interface SectorFieldProps {
  readonly plan: MissionPlan;
  readonly sector: PlanSector;
}

/** Renders nothing for a mission with one sector. */
export function SectorField({ plan, sector }: SectorFieldProps): ReactElement | null {
  const { t } = useTranslation('ifr');
  const [, updateSettings] = useIfrSettings(plan.mission.id);
  if (plan.sectors.length < 2) return null;

  const options = plan.sectors.map((candidate) => ({
    value: candidate.index,
    label: t('numberedSector', { number: candidate.index + 1, name: formatSectorName(plan, candidate) }),
  }));
  const textLength = options.map(({ label }) => label).join('').length;
  const Field = textLength <= MAX_SEGMENTED_TEXT_LENGTH ? SegmentedControl : SelectField;
  return (
    <Field
      isLabelHidden
      label={t('sector')}
      options={options}
      value={sector.index}
      onChange={(sectorIndex: number) => updateSettings({ sectorIndex })}
    />
  );
}
