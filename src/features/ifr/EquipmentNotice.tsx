import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Aircraft } from '../../domain/aircraft/aircraft';
import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Renders nothing once the profile has both parts of item 10. */
export function EquipmentNotice({ aircraft }: { readonly aircraft: Aircraft }): ReactElement | null {
  const { t } = useTranslation('ifr');
  const { openAircraftEditor } = useAppNavigation();
  if (aircraft.icao.equipment !== '' && aircraft.icao.surveillance !== '') return null;
  return (
    <Notice
      tone="caution"
      title={t('equipment.title', { registration: aircraft.registration })}
      message={t('equipment.message')}
      action={{ label: t('editAircraft'), onPress: () => openAircraftEditor(aircraft.id) }}
    />
  );
}
