import { useQuery } from '@tanstack/react-query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/fields/SelectField';
import { colors, spacing } from '../../../config/theme';
import { HOURS_PER_DAY, MS_PER_HOUR } from '../../../domain/units/conversionFactors';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserScope } from '../../../hooks/useUserScope';
import { useHandleApiError, useRequireSubscription, useSubscription } from '../../account';
import { callWeatherEndpoint } from '../download/fetchMissionWeather';
import { cancelWeatherDownload, downloadWeather, getDownloadStatusStore } from '../download/weatherDownloads';
import { getWeatherStore, selectProvider } from '../weatherStore';

interface DownloadControlsProps {
  readonly missionId: string;
  readonly isPrimary: boolean;
}

export function DownloadControls({ missionId, isPrimary }: DownloadControlsProps): ReactElement {
  const { t } = useTranslation(['weather', 'common']);
  const scope = useUserScope();
  const isOnline = useIsOnline();
  const { isActive } = useSubscription();
  const requireSubscription = useRequireSubscription();
  const handleApiError = useHandleApiError();
  const weatherStore = getWeatherStore(scope);
  const weatherState = useStore(weatherStore, ({ value }) => value);
  const isRunning = useStore(getDownloadStatusStore(scope), (statuses) => statuses[missionId]?.kind === 'running');
  useQuery({
    queryKey: ['weatherProviders'],
    queryFn: ({ signal }) => callWeatherEndpoint(scope, { download: null }, signal),
    enabled: isOnline && isActive,
    staleTime: MS_PER_HOUR,
  });

  async function startDownload(): Promise<void> {
    if (!requireSubscription()) return;
    const status = await downloadWeather(scope, missionId);
    if (status?.kind === 'failed') handleApiError(status.error);
  }

  if (isRunning) {
    return (
      <View style={styles.row}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <AppText role="status" style={styles.fill}>
          {t('forecast.downloading')}
        </AppText>
        <Button label={t('common:cancel')} onPress={() => void cancelWeatherDownload(scope, missionId)} />
      </View>
    );
  }

  const options = weatherState.providers.map(({ id, name, isSurfaceOnly, forecastHours }) => ({
    value: id,
    label: name,
    description: t(isSurfaceOnly ? 'forecast.withSurfaceOnly' : 'forecast.withWindsAloft', {
      count: Math.floor(forecastHours / HOURS_PER_DAY),
    }),
  }));
  return (
    <View style={styles.row}>
      <SelectField<string | null>
        label={t('forecast.provider')}
        isLabelHidden
        placeholder={t('forecast.defaultProvider')}
        options={options}
        value={selectProvider(weatherState)?.id ?? null}
        isDisabled={options.length === 0}
        onChange={(selectedProviderId) => void weatherStore.updateValue((state) => ({ ...state, selectedProviderId }))}
        style={styles.fill}
      />
      <Button
        label={t('forecast.download')}
        accessibilityLabel={t('forecast.downloadLabel')}
        icon={CloudDownload}
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={() => void startDownload()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
