import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { Notice } from '../../../components/Notice';
import { ValueTile } from '../../../components/ValueTile';
import { radii, spacing, tones } from '../../../config/theme';
import { type FmsExport, MAX_USER_WAYPOINT_COUNT } from '../../../domain/fms/fmsExport';
import type { FmsReview } from '../../../domain/fms/reviewFmsExport';
import { NotCurrentBanner } from '../../packs';
import { listReviewNotes } from './listReviewNotes';

interface ReviewSummaryProps {
  readonly fmsExport: FmsExport;
  readonly review: FmsReview;
  readonly isDraft: boolean;
}

export function ReviewSummary({ fmsExport, review, isDraft }: ReviewSummaryProps): ReactElement {
  const { t } = useTranslation('fms');
  const { parts, userWaypoints } = fmsExport;
  const sharedPointCount = parts.length - 1;
  const isOverLimit = review.excessUserWaypointCount > 0;
  return (
    <>
      <Columns minColumnWidth={96} gap={spacing.sm}>
        <ValueTile
          variant="card"
          label={t('summary.waypoints')}
          value={String(parts.flat().length - sharedPointCount)}
        />
        <ValueTile
          variant="card"
          label={t('summary.userWaypoints')}
          value={String(userWaypoints.length)}
          tone={isOverLimit ? 'danger' : undefined}
        />
        <ValueTile variant="card" label={t('summary.flightPlans')} value={String(parts.length)} />
      </Columns>
      <NotCurrentBanner />
      {isOverLimit && (
        <Notice
          tone="danger"
          title={t('review.overLimit.title', { limit: MAX_USER_WAYPOINT_COUNT })}
          message={t('review.overLimit.message', { count: review.excessUserWaypointCount })}
        />
      )}
      <Card title={t('review.title')}>
        {listReviewNotes(fmsExport, review, isDraft, t).map(({ icon: Icon, tone, title, message }) => (
          <View key={title} accessible style={styles.note}>
            <View style={[styles.iconCircle, { backgroundColor: tones[tone].container }]}>
              <Icon size={16} color={tones[tone].foreground} />
            </View>
            <View style={styles.text}>
              <AppText variant="strong">{title}</AppText>
              <AppText variant="secondary">{message}</AppText>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: { padding: spacing.sm, borderRadius: radii.pill },
  text: { flex: 1 },
});
