import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/layout/Columns';
import { colors, radii, sizes, spacing } from '../../../config/theme';
import { useSessionEmail } from '../SessionProvider';
import { SessionLostNotice } from '../signIn/SessionLostNotice';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

interface AccountCardProps {
  /** Ends work that must not outlive the session. A rejection cancels the sign-out or deletion. */
  readonly onBeforeSignOut: () => Promise<void>;
}

export function AccountCard({ onBeforeSignOut }: AccountCardProps): ReactElement {
  const { t } = useTranslation('account');
  const email = useSessionEmail();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  return (
    <Card title={t('profile.title')}>
      <View style={styles.identity}>
        <View aria-hidden style={styles.avatar}>
          <AppText variant="heading">{email.charAt(0).toUpperCase()}</AppText>
        </View>
        <View style={styles.address}>
          <AppText variant="secondary">{t('profile.signedInAs')}</AppText>
          <AppText variant="strong" numberOfLines={2}>
            {email}
          </AppText>
        </View>
      </View>
      <SessionLostNotice />
      <Columns gap={spacing.sm} minColumnWidth={160}>
        <Button icon={LogOut} label={t('profile.signOut')} onPress={() => setOpenDialog('signOut')} />
        <Button variant="plain" icon={Trash2} label={t('deletion.open')} onPress={() => setOpenDialog('deletion')} />
      </Columns>
      {openDialog === 'signOut' && <SignOutDialog onBeforeSignOut={onBeforeSignOut} onClose={closeDialog} />}
      {openDialog === 'deletion' && <DeleteAccountDialog onBeforeSignOut={onBeforeSignOut} onClose={closeDialog} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  address: { flex: 1 },
});
