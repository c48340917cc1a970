import FileText from 'lucide-react-native/icons/file-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import { Notice } from '../../../components/Notice';
import { spacing } from '../../../config/theme';
import type { IfrOption } from '../../../domain/ifr/ifrOption';
import { useMissionEditor } from '../../missionEditor';
import { FlightPlanSheet } from '../flightPlan/FlightPlanSheet';
import { formatSectorName } from '../formatSectorName';
import { SectorField } from '../SectorField';
import { useRouteReplacement } from '../useRouteReplacement';
import { getOptionLetter } from './describeOption';
import { OptionList } from './OptionList';
import { OptionsMap } from './OptionsMap';
import { OptionsUnavailable } from './OptionsUnavailable';
import type { SectorSearchProps } from './sectorSearchProps';
import { useIfrOptions } from './useIfrOptions';

const NO_OPTIONS: readonly IfrOption[] = [];

export function SectorOptions(props: SectorSearchProps): ReactElement {
  const { sector, ceilingFt, onClose } = props;
  const { t } = useTranslation('ifr');
  const { plan } = useMissionEditor();
  const state = useIfrOptions(sector, ceilingFt);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isFlightPlanOpen, setIsFlightPlanOpen] = useState(false);
  const { replaceRoute, confirmDialog } = useRouteReplacement(
    t('routeApplied', { sector: formatSectorName(plan, sector) }),
    onClose,
  );

  const options = state.status === 'ready' ? state.options : NO_OPTIONS;
  const selectedOption = options[selectedIndex];
  const selectionProps = { options, selectedIndex, onSelect: setSelectedIndex };
  const flightPlanAction = { icon: FileText, label: t('flightPlan.open'), onPress: () => setIsFlightPlanOpen(true) };
  const sectorField = <SectorField plan={plan} sector={sector} />;
  const previewNotice = selectedOption && (
    <Notice
      tone="info"
      title={t('flightPlan.optionTitle', { letter: getOptionLetter(selectedIndex) })}
      message={t('flightPlan.optionMessage')}
    />
  );

  return (
    <>
      <OptionsMap {...selectionProps} />
      {state.status === 'ready' ? (
        <OptionList {...selectionProps} sector={sector} edition={state.edition} header={sectorField} />
      ) : (
        <ScrollContent>
          {sectorField}
          <OptionsUnavailable {...props} state={state} />
          {state.status !== 'loading' && <Button {...flightPlanAction} />}
        </ScrollContent>
      )}
      {selectedOption && (
        <View style={styles.footer}>
          <Button {...flightPlanAction} style={styles.button} />
          <Button
            variant="primary"
            label={t('useRoute')}
            onPress={() => replaceRoute(selectedOption.plan.mission)}
            style={styles.button}
          />
        </View>
      )}
      {confirmDialog}
      {isFlightPlanOpen && (
        <FlightPlanSheet
          plan={selectedOption?.plan ?? plan}
          header={previewNotice}
          onClose={() => setIsFlightPlanOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
