import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { StatusPill } from '../../../components/StatusPill';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing, type Tone } from '../../../config/theme';
import { isWorldwideBox } from '../../../domain/geodesy/boxIntersection';
import type { RegionListing, RegionStatus } from '../../../domain/packs/regionListing';
import { DeletePacksDialog, type PackDeletion } from './DeletePacksDialog';
import { PackRow } from './PackRow';
import { RegionDetailsSheet } from './RegionDetailsSheet';
import { RegionFooter } from './RegionFooter';

const STATUS_APPEARANCES: Readonly<Record<Exclude<RegionStatus, 'none'>, { tone: Tone; icon?: LucideIcon }>> = {
  installed: { tone: 'success', icon: Check },
  partlyInstalled: { tone: 'neutral' },
  downloading: { tone: 'info', icon: Download },
  stopped: { tone: 'caution', icon: Pause },
  damaged: { tone: 'danger', icon: TriangleAlert },
  updateAvailable: { tone: 'info', icon: RefreshCw },
  expired: { tone: 'caution', icon: TriangleAlert },
};

interface RegionCardProps {
  readonly listing: RegionListing;
  readonly nowMs: number;
  /** False when it is unknown whether updates exist. */
  readonly hasCatalogue: boolean;
  readonly isSelected: boolean;
  readonly onSelect: () => void;
}

export function RegionCard({ listing, nowMs, hasCatalogue, isSelected, onSelect }: RegionCardProps): ReactElement {
  const { t } = useTranslation('packs');
  const [isDetailsOpen, setIsDetailsOpen] = useState(false);
  const [deletion, setDeletion] = useState<PackDeletion | null>(null);
  const { region, status, packs } = listing;
  const { name } = region;
  const hasNoNewerCycle =
    hasCatalogue && status === 'expired' && packs.some(({ state, offer }) => state === 'expired' && offer === null);

  return (
    <View style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={styles.header}>
        <Touchable
          isRow
          accessibilityLabel={t('showOnMap', { name })}
          accessibilityHint={status === 'none' ? undefined : t(`status.${status}`)}
          isSelected={isSelected}
          onPress={onSelect}
          style={styles.title}
        >
          <AppText variant="heading" style={styles.name}>
            {name}
          </AppText>
          {status !== 'none' && <StatusPill label={t(`status.${status}`)} {...STATUS_APPEARANCES[status]} />}
        </Touchable>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          accessibilityLabel={t('details.open', { name })}
          onPress={() => setIsDetailsOpen(true)}
        />
      </View>
      {isWorldwideBox(region.bounds) && (
        <AppText variant="secondary" style={styles.note}>
          {t('worldHint')}
        </AppText>
      )}
      {hasNoNewerCycle && (
        <AppText variant="secondary" style={styles.note}>
          {t('noNewerCycle')}
        </AppText>
      )}
      {packs.map((pack) => (
        <PackRow key={pack.kind} regionName={name} pack={pack} nowMs={nowMs} onDelete={setDeletion} />
      ))}
      <RegionFooter listing={listing} isPrimary={isSelected} />
      {isDetailsOpen && (
        <RegionDetailsSheet listing={listing} onDelete={setDeletion} onClose={() => setIsDetailsOpen(false)} />
      )}
      {deletion && <DeletePacksDialog deletion={deletion} onClose={() => setDeletion(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1.5, borderColor: colors.card, backgroundColor: colors.card },
  selectedCard: { borderColor: colors.accent },
  header: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
  },
  name: { flexShrink: 1 },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
