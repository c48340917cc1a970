import Cloud from 'lucide-react-native/icons/cloud';
import Copy from 'lucide-react-native/icons/copy';
import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useShowToast } from '../../../components/overlays/ToastProvider';
import { StatusPill } from '../../../components/StatusPill';
import { colors, spacing } from '../../../config/theme';
import { useUserScope } from '../../../hooks/useUserScope';
import { useRequireSubscription } from '../../account';
import { runWithPlanInvalidation } from '../engine/runWithPlanInvalidation';
import { getPlanInvalidationContext } from '../getPlanInvalidationContext';
import { getRecordName } from '../getRecordName';
import { keepBothCopies, keepOneCopy } from './conflictChoices';
import { DifferenceTable } from './DifferenceTable';
import type { Difference } from './listDifferences';
import type { Conflict } from './useConflicts';

const SIDES = [
  { side: 'local', Icon: Tablet },
  { side: 'remote', Icon: Cloud },
] as const;

export interface ConflictCardProps<Item> {
  readonly conflict: Conflict<Item>;
  readonly differences: readonly Difference[];
  /** Without it the card does not offer to keep both copies. */
  readonly copyRecord?: (record: Item, id: string) => Item;
  readonly describeEdit?: (record: Item) => string;
}

export function ConflictCard<Item>({
  conflict,
  differences,
  copyRecord,
  describeEdit,
}: ConflictCardProps<Item>): ReactElement {
  const { t } = useTranslation('sync');
  const scope = useUserScope();
  const showToast = useShowToast();
  const requireSubscription = useRequireSubscription();
  const [isCopying, setIsCopying] = useState(false);
  const { store, recordId, local, remote } = conflict;
  const { kind } = store.format;

  function applyChoice(saveChoice: () => Promise<boolean>): Promise<boolean> {
    return runWithPlanInvalidation(getPlanInvalidationContext(scope), saveChoice);
  }

  function chooseCopy(side: 'local' | 'remote'): void {
    const discardedCopy = side === 'local' ? remote : local;
    void applyChoice(() => keepOneCopy(store, recordId, side));
    showToast({
      message: t(`conflicts.resolved.${side}`),
      action:
        discardedCopy === null
          ? undefined
          : { label: t('conflicts.useOther'), onPress: () => void applyChoice(() => store.saveRecord(discardedCopy)) },
    });
  }

  async function chooseBothCopies(localCopy: Item): Promise<void> {
    if (!requireSubscription()) return;
    setIsCopying(true);
    const isSaved = await applyChoice(() => keepBothCopies(store, recordId, localCopy));
    if (isSaved) showToast({ message: t('conflicts.resolved.both') });
    setIsCopying(false);
  }

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="heading" role="heading" style={styles.column}>
          {getRecordName(scope, { kind, recordId })}
        </AppText>
        <StatusPill label={t(`kinds.${kind}`)} />
      </View>
      <View style={styles.row}>
        {SIDES.map(({ side, Icon }) => {
          const record = conflict[side];
          return (
            <View key={side} style={[styles.column, styles.side]}>
              <Icon size={18} color={colors.textSecondary} />
              <View style={styles.column}>
                <AppText variant="strong">{t(`conflicts.${side}`)}</AppText>
                <AppText variant="secondary" tone={record === null ? 'danger' : undefined}>
                  {record === null ? t('conflicts.deleted') : (describeEdit?.(record) ?? t('conflicts.changed'))}
                </AppText>
              </View>
            </View>
          );
        })}
      </View>
      <DifferenceTable differences={differences} />
      <View style={styles.row}>
        {SIDES.map(({ side }) => {
          const label = conflict[side] === null ? t('conflicts.keepDeleted') : t('conflicts.keep');
          return (
            <Button
              key={side}
              label={label}
              accessibilityLabel={t('conflicts.keepLabel', { action: label, side: t(`conflicts.${side}`) })}
              variant={conflict[side] === null ? 'danger' : 'secondary'}
              isDisabled={isCopying}
              onPress={() => chooseCopy(side)}
              style={styles.column}
            />
          );
        })}
      </View>
      {local !== null && remote !== null && copyRecord && (
        <Button
          variant="plain"
          icon={Copy}
          label={t('conflicts.keepBoth')}
          isLoading={isCopying}
          onPress={() => void chooseBothCopies(copyRecord(local, scope.services.createId()))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  side: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
