import PanelRightOpen from 'lucide-react-native/icons/panel-right-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Panel } from '../../components/layout/Panel';
import { useLayout } from '../../hooks/useLayout';
import { useEditorFrame } from './useEditorFrame';

/** Stands in for the collapsed work panel. */
export function ExpandPanelButton(): ReactElement {
  const { t } = useTranslation('missions');
  const { top, right } = useLayout().contentInsets;
  const { setPanelSize } = useEditorFrame();
  return (
    <Panel style={[styles.panel, { top, right }]}>
      <IconButton
        icon={PanelRightOpen}
        variant="plain"
        size="flight"
        accessibilityLabel={t('editor.expandPanel')}
        onPress={() => setPanelSize('regular')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { position: 'absolute' },
});
