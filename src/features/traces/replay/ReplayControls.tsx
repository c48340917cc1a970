import Slider from '@react-native-community/slider';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SegmentedControl } from '../../../components/fields/SegmentedControl';
import { IconButton } from '../../../components/IconButton';
import { ValueTile } from '../../../components/ValueTile';
import { colors, sizes, spacing } from '../../../config/theme';
import type { ReplayFrame } from '../../../domain/traces/replayFrame';
import { MS_PER_SECOND } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { type Playback, PLAYBACK_RATES } from './usePlayback';

interface ReplayControlsProps {
  readonly playback: Playback;
  readonly frame: ReplayFrame;
  readonly startMs: number;
  readonly durationMs: number;
}

export function ReplayControls({ playback, frame, startMs, durationMs }: ReplayControlsProps): ReactElement {
  const { t } = useTranslation('traces');
  const { formatUtc, formatStopwatch, formatQuantityParts } = useFormatters();
  const { elapsedMs, isPlaying } = playback;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ValueTile
          label={t('replay.time')}
          value={formatUtc(startMs + elapsedMs, 'HH:mm:ss')}
          unit="Z"
          style={styles.wideCell}
        />
        <ValueTile label={t('replay.speed')} {...formatQuantityParts('speed', frame.gsKt)} style={styles.cell} />
        <ValueTile
          label={t('replay.altitude')}
          {...formatQuantityParts('altitude', frame.altFt)}
          style={styles.wideCell}
        />
      </View>
      <View>
        <Slider
          accessibilityLabel={t('replay.position')}
          value={elapsedMs}
          minimumValue={0}
          maximumValue={durationMs}
          step={1000}
          tapToSeek
          onValueChange={playback.seekTo}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.track}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
        <View style={styles.captions}>
          <AppText variant="secondary">{formatStopwatch(elapsedMs / MS_PER_SECOND)}</AppText>
          {frame.isInGap && (
            <AppText variant="secondary" tone="caution">
              {t('replay.inGap')}
            </AppText>
          )}
          <AppText variant="secondary">{formatStopwatch(durationMs / MS_PER_SECOND)}</AppText>
        </View>
      </View>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? Pause : Play}
          color={colors.onAccent}
          accessibilityLabel={t(isPlaying ? 'replay.pause' : 'replay.play')}
          onPress={playback.togglePlayback}
          style={styles.playButton}
        />
        <SegmentedControl
          label={t('replay.rate')}
          isLabelHidden
          options={PLAYBACK_RATES.map((rate) => ({ value: rate, label: t('replay.rateOption', { rate }) }))}
          value={playback.rate}
          onChange={playback.setRate}
          style={styles.cell}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cell: { flex: 1 },
  wideCell: { flex: 1.45 },
  slider: { height: sizes.touchTarget },
  captions: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.sm, marginBottom: spacing.md },
  playButton: { backgroundColor: colors.accent },
});
