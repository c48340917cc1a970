import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from '../../../components/StatusPill';
import type { SunTimes } from '../../../domain/route/sunTimes';
import { useFormatters } from '../../../hooks/useFormatters';

export function SunTimesRow({ sunriseAtMs, sunsetAtMs, isSunUp }: SunTimes): ReactElement {
  const { t } = useTranslation('route');
  const { formatTime } = useFormatters();
  return (
    <View style={styles.row}>
      {sunriseAtMs !== null && (
        <StatusPill icon={Sunrise} label={t('site.sunrise', { time: formatTime(sunriseAtMs) })} />
      )}
      {sunsetAtMs !== null && <StatusPill icon={Sunset} label={t('site.sunset', { time: formatTime(sunsetAtMs) })} />}
      {sunriseAtMs === null && sunsetAtMs === null && (
        <StatusPill icon={isSunUp ? Sun : Moon} label={t(isSunUp ? 'site.polarDay' : 'site.polarNight')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
