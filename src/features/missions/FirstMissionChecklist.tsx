import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Helicopter from 'lucide-react-native/icons/helicopter';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { StatusPill } from '../../components/StatusPill';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useInstalledPacks } from '../packs';
import { getAircraftStore, useRecords } from '../records';

/** The empty state of the Missions list. */
export function FirstMissionChecklist({ onCreate }: { readonly onCreate: () => void }): ReactElement {
  const { t } = useTranslation('missions');
  const { openAircraftEditor, openDataPacks } = useAppNavigation();
  const hasAircraft = useRecords(getAircraftStore).length > 0;
  const hasPacks = useInstalledPacks().length > 0;
  const steps = [
    { name: 'aircraft', icon: Helicopter, isDone: hasAircraft, onPress: () => openAircraftEditor() },
    { name: 'packs', icon: Download, isDone: hasPacks, onPress: () => openDataPacks() },
    { name: 'mission', icon: Route, isDone: false, onPress: onCreate },
  ] as const;

  return (
    <>
      <EmptyState
        icon={Route}
        title={t('emptyTitle')}
        message={t('emptyMessage')}
        action={{ label: t('create'), icon: Plus, onPress: onCreate }}
      />
      <AppText variant="label" role="heading">
        {t('checklist.title')}
      </AppText>
      {steps.map(({ name, icon, isDone, onPress }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`checklist.${name}`)}
          subtitle={t(`checklist.${name}Hint`)}
          trailing={isDone && <StatusPill tone="success" icon={Check} label={t('checklist.done')} />}
          hasChevron={!isDone}
          onPress={isDone ? undefined : onPress}
        />
      ))}
    </>
  );
}
