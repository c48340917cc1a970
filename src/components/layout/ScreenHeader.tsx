import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../config/theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

interface ScreenHeaderProps {
  readonly title: string;
  readonly subtitle?: ReactNode;
  /** Adds a back button, and uses the smaller title. */
  readonly onBack?: () => void;
  /** The sheet's handle replaces the top padding. */
  readonly isInSheet?: boolean;
  /** The screen's actions. */
  readonly children?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, isInSheet, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.header, isInSheet && styles.sheetHeader]}>
      {onBack && <IconButton icon={ChevronLeft} accessibilityLabel={t('back')} onPress={onBack} />}
      <View style={styles.text}>
        <AppText variant={onBack ? 'heading' : 'title'} role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  sheetHeader: { paddingTop: 0, paddingBottom: spacing.sm },
  text: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.xs },
});
