import Plus from 'lucide-react-native/icons/plus';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { SearchField } from '../../components/fields/SearchField';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { MapGestureSurface, useMapCamera, type MapPressEvent } from '../../components/map';
import { spacing } from '../../config/theme';
import { computePathBounds } from '../../domain/geodesy/boundingBox';
import type { LatLon } from '../../domain/geodesy/latLon';
import type { UserPoint } from '../../domain/userPoints/userPoint';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRequireSubscription, useSubscription } from '../account';
import { getUserPointStore, useRecords } from '../records';
import { useFitRoute } from '../routeMap';
import { isUserPointTarget, UserPointLayer } from './UserPointLayer';
import { UserPointLayout } from './UserPointLayout';
import { UserPointList } from './UserPointList';
import { UserPointSheet, type UserPointSheetHandle } from './UserPointSheet';
import type { UserPointSubject } from './useUserPointForm';

/** The list of user points beside the map. `menuButton` is placed in the header. */
export function UserPointManager({ menuButton }: { readonly menuButton: ReactNode }): ReactElement {
  const { t } = useTranslation('userPoints');
  const { goBack } = useAppNavigation();
  const { isActive: isSubscribed } = useSubscription();
  const requireSubscription = useRequireSubscription();
  const camera = useMapCamera();
  const userPoints = useRecords(getUserPointStore);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [subject, setSubject] = useState<UserPointSubject | null>(null);
  const sheetRef = useRef<UserPointSheetHandle>(null);
  const fitInstalledRegion = useFitRoute(null, []);
  const hasPoints = userPoints.length > 0;

  function fitUserPoints(): void {
    const bounds = computePathBounds(userPoints);
    if (bounds) camera.fitBounds(bounds);
    else fitInstalledRegion();
  }

  const fitInitialPoints = useEffectEvent(fitUserPoints);
  useEffect(() => {
    if (hasPoints) fitInitialPoints();
  }, [hasPoints]);

  const openUserPoint = useCallback((userPoint: UserPoint) => {
    Keyboard.dismiss();
    setSubject({ userPoint });
  }, []);

  function createUserPoint(position: LatLon | null = null): void {
    if (requireSubscription()) setSubject({ position });
  }

  function handleMapTap({ position, targets }: MapPressEvent): void {
    const targetId = targets.find(isUserPointTarget)?.id;
    const userPoint = userPoints.find(({ id }) => id === targetId);
    if (userPoint && !sheetRef.current?.dirty) openUserPoint(userPoint);
    else if (isSubscribed) sheetRef.current?.setPosition(position);
  }

  return (
    <>
      <UserPointLayer />
      <MapGestureSurface
        onTap={handleMapTap}
        onLongPress={subject ? handleMapTap : ({ position }) => createUserPoint(position)}
      />
      <UserPointLayout
        hint={subject && isSubscribed ? t('form.mapHint') : null}
        isPanelInert={subject !== null}
        onFit={fitUserPoints}
      >
        <ScreenHeader
          title={t('title')}
          subtitle={hasPoints ? t('count', { count: userPoints.length }) : undefined}
          onBack={goBack}
        >
          {menuButton}
          {hasPoints && (
            <Button
              variant="primary"
              icon={Plus}
              label={t('newShort')}
              accessibilityLabel={t('new')}
              onPress={createUserPoint}
            />
          )}
        </ScreenHeader>
        {hasPoints && (
          <SearchField placeholder={t('search')} value={query} onChangeText={setQuery} style={styles.search} />
        )}
        <UserPointList
          userPoints={userPoints}
          query={deferredQuery}
          onOpen={openUserPoint}
          onCreate={createUserPoint}
        />
      </UserPointLayout>
      {subject && (
        <UserPointSheet
          key={'userPoint' in subject ? subject.userPoint.id : 'new'}
          ref={sheetRef}
          subject={subject}
          onClose={() => setSubject(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
});
