import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Sheet } from '../../components/overlays/Sheet';
import { APP_VERSION } from '../../config/appVersion';
import { spacing } from '../../config/theme';

export function AboutCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);
  return (
    <Card title={t('about.title')}>
      <View style={styles.row}>
        <Logo size={36} />
        <View style={styles.name}>
          <AppText variant="strong">{t('common:appName')}</AppText>
          <AppText variant="secondary">{t('about.version', { version: APP_VERSION })}</AppText>
        </View>
        <Button label={t('about.credits')} onPress={() => setAreCreditsOpen(true)} />
      </View>
      <AppText variant="secondary">
        {t('planningNotice.title')}. {t('planningNotice.message')}
      </AppText>
      {areCreditsOpen && (
        <Sheet title={t('about.credits')} onClose={() => setAreCreditsOpen(false)}>
          {t('credits', { returnObjects: true }).map(({ subject, credit }) => (
            <ListRow key={subject} title={subject} subtitle={credit} />
          ))}
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
