import LocateOff from 'lucide-react-native/icons/locate-off';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { usePosition } from '../position/positionStore';
import { selectLocationProblem } from '../position/selectLocationProblem';
import { useRecordingStartMs } from '../recording/recordingStore';
import { Banner } from './Banner';

/** Explains why there is no position. Mount it only then: it renders every second. */
export function PositionBanner(): ReactElement {
  const { t } = useTranslation('flight');
  const { positionSources } = useServices();
  const { formatStopwatch } = useFormatters();
  const isRecording = useRecordingStartMs() !== null;
  const { quality, ageSeconds } = usePosition((state) => state);
  const locationProblem = usePosition(selectLocationProblem);

  if (quality === 'lost') {
    const detail = t(isRecording ? 'banners.positionLostRecording' : 'banners.positionLostDetail', {
      age: formatStopwatch(ageSeconds),
    });
    return <Banner isUrgent tone="danger" icon={LocateOff} title={t('banners.positionLost')} detail={detail} />;
  }
  if (locationProblem) {
    const action = { label: t('banners.openSettings'), onPress: () => void positionSources.openLocationSettings() };
    return (
      <Banner
        tone="caution"
        icon={LocateOff}
        title={t(`banners.${locationProblem}`)}
        detail={t('banners.onboardOnly')}
        action={action}
      />
    );
  }
  return (
    <Banner tone="neutral" icon={Satellite} title={t('banners.waitingTitle')} detail={t('banners.waitingDetail')} />
  );
}
