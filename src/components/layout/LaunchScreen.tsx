import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPLASH_LOGO_WIDTH } from '../../config/logo';
import { colors } from '../../config/theme';
import { Logo } from '../Logo';

/** Continues the native splash screen while stored data is read. */
export function LaunchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="status" aria-label={t('loading')} aria-busy style={styles.screen}>
      <Logo size={SPLASH_LOGO_WIDTH} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
});
