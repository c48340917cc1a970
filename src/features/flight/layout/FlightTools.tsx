import type { LucideIcon } from 'lucide-react-native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { colors, spacing } from '../../../config/theme';
import { MS_PER_SECOND } from '../../../domain/units/conversionFactors';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserScope } from '../../../hooks/useUserScope';
import { useMarkPosition } from '../marks/useMarkPosition';
import { useOpenPanel, usePanelActions } from '../panels/panelStore';
import { usePosition } from '../position/positionStore';
import { startRecording, stopRecording } from '../recording/recordingActions';
import { useRecordingStartMs } from '../recording/recordingStore';
import { useFlightLayout } from './useFlightLayout';
import { useSecondTap } from './useSecondTap';

const TOOL_COLORS = {
  idle: { container: colors.panel, icon: colors.textPrimary, label: colors.textPrimary },
  open: { container: colors.textPrimary, icon: colors.onAccent, label: colors.onAccent },
  recording: { container: colors.panel, icon: colors.danger, label: colors.textPrimary },
  armed: { container: colors.danger, icon: colors.onAccent, label: colors.onAccent },
} as const;

interface ToolButtonProps extends Pick<TouchableProps, 'accessibilityLabel' | 'onPress'> {
  readonly icon: LucideIcon;
  readonly state?: keyof typeof TOOL_COLORS;
  readonly children: ReactNode;
}

function ToolButton({ icon: Icon, state = 'idle', children, ...touchableProps }: ToolButtonProps): ReactElement {
  const { isShort } = useFlightLayout();
  const { container, icon, label } = TOOL_COLORS[state];
  return (
    <Touchable {...touchableProps} style={[styles.tool, isShort && styles.shortTool, { backgroundColor: container }]}>
      <Icon size={26} color={icon} />
      <AppText variant="caption" color={label} numberOfLines={1} maxFontSizeMultiplier={1.15}>
        {children}
      </AppText>
    </Touchable>
  );
}

function ElapsedTime({ startedAtMs }: { readonly startedAtMs: number }): string {
  const elapsedSeconds = usePosition(({ timeMs }) => Math.floor((timeMs - startedAtMs) / MS_PER_SECOND));
  return useFormatters().formatStopwatch(elapsedSeconds);
}

function TraceButton(): ReactElement {
  const { t } = useTranslation('flight');
  const scope = useUserScope();
  const startedAtMs = useRecordingStartMs();
  const { isArmed, handleTap } = useSecondTap(() => void stopRecording(scope));

  if (startedAtMs === null) {
    return (
      <ToolButton
        icon={CircleDot}
        accessibilityLabel={t('tools.startTrace')}
        onPress={() => void startRecording(scope)}
      >
        {t('tools.trace')}
      </ToolButton>
    );
  }
  return (
    <ToolButton
      icon={CircleStop}
      state={isArmed ? 'armed' : 'recording'}
      accessibilityLabel={t(isArmed ? 'tools.confirmStopLabel' : 'tools.stopTrace')}
      onPress={handleTap}
    >
      {isArmed ? t('tools.confirmStop') : <ElapsedTime startedAtMs={startedAtMs} />}
    </ToolButton>
  );
}

export function FlightTools(): ReactElement {
  const { t } = useTranslation('flight');
  const { isPortrait } = useFlightLayout();
  const { openPanel, closePanel } = usePanelActions();
  const isNearestOpen = useOpenPanel()?.kind === 'nearest';
  const markPosition = useMarkPosition();

  return (
    <View style={[styles.tools, isPortrait && styles.toolRow]}>
      <ToolButton
        icon={LandPlot}
        state={isNearestOpen ? 'open' : 'idle'}
        accessibilityLabel={t('tools.nearestLabel')}
        onPress={isNearestOpen ? closePanel : () => openPanel({ kind: 'nearest' })}
      >
        {t('tools.nearest')}
      </ToolButton>
      <ToolButton icon={MapPinPlus} accessibilityLabel={t('tools.markLabel')} onPress={markPosition}>
        {t('tools.mark')}
      </ToolButton>
      {isPortrait && <View style={styles.spacer} />}
      <TraceButton />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { gap: spacing.sm, pointerEvents: 'box-none' },
  toolRow: { flexDirection: 'row' },
  spacer: { flex: 1, pointerEvents: 'none' },
  tool: {
    width: 76,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 20,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  shortTool: { width: 68, height: 60, gap: 2 },
});
