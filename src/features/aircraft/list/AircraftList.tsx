import Helicopter from 'lucide-react-native/icons/helicopter';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { FormattersProvider } from '../../../components/FormattersProvider';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { ReadOnlyNotice, useRequireSubscription } from '../../account';
import { getAircraftStore, getMissionStore, useRecords } from '../../records';
import { CardGrid } from '../CardGrid';
import { AircraftCard } from './AircraftCard';

export function AircraftList(): ReactElement {
  const { t } = useTranslation('aircraft');
  const { openAircraftEditor } = useAppNavigation();
  const requireSubscription = useRequireSubscription();
  const missions = useRecords(getMissionStore);
  const fleet = [...useRecords(getAircraftStore)].sort((left, right) =>
    left.registration.localeCompare(right.registration),
  );

  function addAircraft(): void {
    if (requireSubscription()) openAircraftEditor();
  }

  const addAction = { label: t('list.add'), icon: Plus, onPress: addAircraft };
  return (
    <>
      <ScreenHeader title={t('list.title')}>
        {fleet.length > 0 && <Button variant="primary" {...addAction} />}
      </ScreenHeader>
      <ScrollContent>
        <ReadOnlyNotice />
        {fleet.length === 0 ? (
          <EmptyState
            icon={Helicopter}
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage')}
            action={addAction}
          />
        ) : (
          <CardGrid>
            {fleet.map((aircraft) => (
              <FormattersProvider key={aircraft.id} fuelDensityKgPerL={aircraft.fuelDensityKgPerL}>
                <AircraftCard
                  aircraft={aircraft}
                  missionCount={missions.filter((mission) => mission.aircraftId === aircraft.id).length}
                />
              </FormattersProvider>
            ))}
          </CardGrid>
        )}
      </ScrollContent>
    </>
  );
}
