import MoveRight from 'lucide-react-native/icons/move-right';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField } from '../../../components/fields/TextField';
import { Columns } from '../../../components/layout/Columns';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { spacing } from '../../../config/theme';
import { convertRoutePointToTarget } from '../../../domain/guidance/guidanceLeg';
import {
  convertUserPointToRoutePoint,
  MAX_POINT_NAME_LENGTH,
  type UserPoint,
} from '../../../domain/userPoints/userPoint';
import { useFormatters } from '../../../hooks/useFormatters';
import { useUserPointActions } from '../../userPoints';
import { FlightSheet } from '../panels/FlightSheet';
import { usePanelActions } from '../panels/panelStore';
import { useFlightActions } from '../state/flightActions';

/** A mark, or any other user point tapped on the map. Edits are saved as they are typed. */
export function MarkPanel({ userPoint }: { readonly userPoint: UserPoint }): ReactElement {
  const { t } = useTranslation('flight');
  const { formatPosition } = useFormatters();
  const { openPanel, closePanel } = usePanelActions();
  const { goDirectTo } = useFlightActions();
  const { updateUserPoint } = useUserPointActions();
  const [nameText, setNameText] = useState(userPoint.name);

  function renameMark(text: string): void {
    setNameText(text);
    if (text.trim() !== '') updateUserPoint(userPoint, { name: text.trim() });
  }

  function goDirectToMark(): void {
    goDirectTo(convertRoutePointToTarget(convertUserPointToRoutePoint(userPoint)));
    closePanel();
  }

  const footer = (
    <Columns gap={spacing.sm}>
      <Button
        size="flight"
        icon={Radar}
        label={t('marks.search')}
        onPress={() => openPanel({ kind: 'search', userPointId: userPoint.id })}
      />
      <Button size="flight" variant="primary" icon={MoveRight} label={t('marks.direct')} onPress={goDirectToMark} />
    </Columns>
  );
  return (
    <FlightSheet title={userPoint.name} subtitle={formatPosition(userPoint)} footer={footer}>
      <ScrollContent>
        <TextField
          label={t('marks.name')}
          value={nameText}
          onChangeText={renameMark}
          error={nameText.trim() === '' ? t('marks.nameRequired') : undefined}
          maxLength={MAX_POINT_NAME_LENGTH}
          autoCapitalize="characters"
          returnKeyType="done"
          selectTextOnFocus
        />
        <SwitchRow
          size="flight"
          label={t('marks.landingSite')}
          hint={t('marks.landingSiteHint')}
          value={userPoint.isLandingSite}
          onChange={(isLandingSite) => updateUserPoint(userPoint, { isLandingSite })}
        />
        {userPoint.notes !== '' && <AppText tone="neutral">{userPoint.notes}</AppText>}
      </ScrollContent>
    </FlightSheet>
  );
}
