import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { Columns } from '../../../components/layout/Columns';
import { useUserScope } from '../../../hooks/useUserScope';
import {
  DEFAULT_PORTS,
  getPositionSettingsStore,
  hostSchema,
  ONBOARD_PROTOCOLS,
  portSchema,
  type PositionSettings,
} from './positionSettingsStore';
import { SourceStatusList } from './SourceStatusList';

interface LinkFieldsProps {
  readonly settings: PositionSettings;
  readonly onChange: (changes: Partial<PositionSettings>) => void;
}

function parsePort(text: string): number | undefined {
  return /^\d+$/.test(text.trim()) ? portSchema.safeParse(Number(text)).data : undefined;
}

/** An entry is applied when its field loses focus, so that no connection is made to a partly typed address. */
function LinkFields({ settings, onChange }: LinkFieldsProps): ReactElement {
  const { t } = useTranslation('flight');
  const [hostText, setHostText] = useState(settings.host);
  const [portText, setPortText] = useState(String(settings.port));
  const host = hostSchema.safeParse(hostText.trim()).data;
  const port = parsePort(portText);

  return (
    <Columns>
      {settings.protocol === 'nmeaTcp' && (
        <TextField
          label={t('settings.host')}
          value={hostText}
          onChangeText={setHostText}
          onBlur={() => onChange({ host: host ?? settings.host })}
          error={host === undefined ? t('settings.invalidHost') : undefined}
          autoCapitalize="none"
          keyboardType="numbers-and-punctuation"
          returnKeyType="done"
        />
      )}
      <TextField
        label={t('settings.port')}
        value={portText}
        onChangeText={setPortText}
        onBlur={() => onChange({ port: port ?? settings.port })}
        error={port === undefined ? t('settings.invalidPort') : undefined}
        keyboardType="number-pad"
        returnKeyType="done"
      />
    </Columns>
  );
}

export function PositionSourceCard(): ReactElement {
  const { t } = useTranslation('flight');
  const store = getPositionSettingsStore(useUserScope());
  const { isLoaded, value: settings } = useStore(store);
  const updateSettings = (changes: Partial<PositionSettings>): void =>
    void store.updateValue((current) => ({ ...current, ...changes }));

  return (
    <Card title={t('settings.title')}>
      <SelectField
        label={t('settings.source')}
        hint={settings.protocol ? t('settings.sourceHint') : undefined}
        options={[...ONBOARD_PROTOCOLS, null].map((value) => ({
          value,
          label: t(`settings.protocols.${value ?? 'tablet'}.label`),
          description: t(`settings.protocols.${value ?? 'tablet'}.description`),
        }))}
        value={settings.protocol}
        onChange={(protocol) =>
          updateSettings({
            protocol,
            port: protocol && protocol !== settings.protocol ? DEFAULT_PORTS[protocol] : settings.port,
          })
        }
      />
      {isLoaded && settings.protocol && (
        <LinkFields key={settings.protocol} settings={settings} onChange={updateSettings} />
      )}
      {settings.protocol === 'nmeaTcp' && <AppText variant="secondary">{t('settings.tcpHint')}</AppText>}
      <SourceStatusList hasOnboardSource={settings.protocol !== null} />
    </Card>
  );
}
