import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import type { ManualWeather } from '../../../domain/mission/mission';
import { useFormatters } from '../../../hooks/useFormatters';
import { useMissionEditor } from '../../missionEditor';
import { ManualWeatherSheet } from './ManualWeatherSheet';

export function ManualWeatherRow(): ReactElement | null {
  const { t } = useTranslation('weather');
  const { formatQuantity, formatWind } = useFormatters();
  const { mission, isReadOnly, editMission } = useMissionEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { wind, tempC, qnhHpa } = mission.manualWeather;
  const values = [
    wind && formatWind(wind.windDirDeg, wind.windKt),
    tempC !== null && formatQuantity('temperature', tempC),
    qnhHpa !== null && formatQuantity('pressure', qnhHpa),
  ]
    .filter(Boolean)
    .join(', ');
  if (isReadOnly && !values) return null;

  function saveManualWeather(manualWeather: ManualWeather): void {
    editMission((current) => ({ ...current, manualWeather }));
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon={PencilLine}
        tone={values ? 'caution' : 'neutral'}
        title={t('manual.title')}
        subtitle={values ? t('manual.summary', { values }) : t('manual.notSet')}
        hasChevron={!isReadOnly}
        onPress={isReadOnly ? undefined : () => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ManualWeatherSheet
          manualWeather={mission.manualWeather}
          onSave={saveManualWeather}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
