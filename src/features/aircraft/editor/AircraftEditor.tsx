import Helicopter from 'lucide-react-native/icons/helicopter';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useUserScope } from '../../../hooks/useUserScope';
import { getAircraftStore, useRecord } from '../../records';
import { TypePicker } from '../typeData/TypePicker';
import { createAircraftDraft, type AircraftDraft } from './aircraftDraft';
import { AircraftForm } from './AircraftForm';

/** Without an `aircraftId` it creates an aircraft, starting with the choice of its type. */
export function AircraftEditor({ aircraftId }: { readonly aircraftId?: string }): ReactElement {
  const { t } = useTranslation('aircraft');
  const { goBack } = useAppNavigation();
  const { userId, services } = useUserScope();
  const storedAircraft = useRecord(getAircraftStore, aircraftId);
  const [initialDraft, setInitialDraft] = useState<AircraftDraft | null>(storedAircraft);

  if (initialDraft) return <AircraftForm initialDraft={initialDraft} storedAircraft={storedAircraft} />;
  if (aircraftId !== undefined) {
    return (
      <EmptyState
        icon={Helicopter}
        title={t('editor.notFoundTitle')}
        action={{ label: t('editor.notFoundAction'), onPress: goBack }}
      />
    );
  }
  return (
    <>
      <ScreenHeader title={t('editor.newTitle')} subtitle={t('editor.chooseType')} onBack={goBack} />
      <TypePicker
        onSelect={(typeModel) => setInitialDraft(createAircraftDraft(services.createId(), userId, typeModel))}
      />
    </>
  );
}
