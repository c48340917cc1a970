import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollContent } from '../../components/layout/ScrollContent';
import { spacing } from '../../config/theme';
import { sortUserPoints } from '../../domain/userPoints/sortUserPoints';
import { useLayout } from '../../hooks/useLayout';
import { parseWirelessAddress } from '../../services/fms/parseWirelessAddress';
import { ReadOnlyNotice } from '../account';
import { useMissionEditor } from '../missionEditor';
import { getUserPointStore, useRecords } from '../records';
import { ExportBar } from './ExportBar';
import { FmsWaypointList } from './review/FmsWaypointList';
import { ReviewSummary } from './review/ReviewSummary';
import { LinkCard } from './setup/LinkCard';
import { useFmsSettings } from './setup/useFmsSettings';
import { UserPointSelectionRow } from './setup/UserPointSelectionRow';
import { UserPointSelectionSheet } from './setup/UserPointSelectionSheet';
import { VersionCard } from './setup/VersionCard';
import type { TransferRequest } from './transfer/useFmsTransfer';
import { useFmsExport } from './useFmsExport';

const SETUP_COLUMN_WIDTH = 372;

interface ExportFormProps {
  readonly selectedIds: ReadonlySet<string>;
  readonly onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
  readonly onExport: (request: TransferRequest) => void;
  readonly onBack: () => void;
}

/** The choice of version, link and user points, with a review of the result. */
export function ExportForm({ selectedIds, onSelectionChange, onExport, onBack }: ExportFormProps): ReactElement {
  const { isWide } = useLayout();
  const { storedMission: mission, plan } = useMissionEditor();
  const { settings, updateSettings } = useFmsSettings(mission.aircraftId);
  const [address, setAddress] = useState(settings.address);
  const [isSelectingPoints, setIsSelectingPoints] = useState(false);
  const records = useRecords(getUserPointStore);
  const userPoints = useMemo(() => sortUserPoints(records), [records]);
  const selectedPoints = useMemo(() => userPoints.filter(({ id }) => selectedIds.has(id)), [userPoints, selectedIds]);
  const { fmsExport, review, files } = useFmsExport(mission, selectedPoints, settings.version);

  const request = { ...settings, address, files };
  const isAddressValid = parseWirelessAddress(address) !== null;
  const linkBlocker = settings.linkKind === 'wireless' && !isAddressValid ? 'needsAddress' : null;

  /** An invalid address can contain a password, so it is not persisted. */
  function saveAddress(): void {
    if (address !== settings.address && (isAddressValid || address === '')) updateSettings({ address });
  }

  function submitRequest(): void {
    saveAddress();
    onExport(request);
  }

  const setupCards = (
    <>
      <ReadOnlyNotice />
      <VersionCard
        registration={plan.aircraft.registration}
        selectedVersion={settings.version}
        onChange={(version) => updateSettings({ version })}
      />
      <LinkCard
        linkKind={settings.linkKind}
        address={address}
        onLinkKindChange={(linkKind) => updateSettings({ linkKind })}
        onAddressChange={setAddress}
        onAddressBlur={saveAddress}
      />
      <UserPointSelectionRow
        selectedCount={selectedPoints.length}
        totalCount={userPoints.length}
        onPress={() => setIsSelectingPoints(true)}
      />
    </>
  );

  return (
    <>
      <View style={styles.columns}>
        {isWide && (
          <ScrollContent style={styles.setupColumn} contentContainerStyle={styles.setupContent}>
            {setupCards}
          </ScrollContent>
        )}
        <FmsWaypointList fmsExport={fmsExport} review={review}>
          {!isWide && setupCards}
          <ReviewSummary fmsExport={fmsExport} review={review} isDraft={mission.status === 'draft'} />
        </FmsWaypointList>
      </View>
      <ExportBar
        request={request}
        blocker={review.excessUserWaypointCount > 0 ? 'overLimit' : linkBlocker}
        mergedPointCount={review.mergeTargets.size}
        onExport={submitRequest}
        onBack={onBack}
      />
      {isSelectingPoints && (
        <UserPointSelectionSheet
          userPoints={userPoints}
          initialSelectedIds={selectedIds}
          onClose={(nextIds) => {
            onSelectionChange(nextIds);
            setIsSelectingPoints(false);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  setupColumn: { width: SETUP_COLUMN_WIDTH, flexGrow: 0 },
  setupContent: { gap: spacing.sm, paddingRight: 0 },
});
