import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../src/components/Button';
import { spacing } from '../../src/config/theme';
import type { TestLogin } from './useTestLogin';

interface TestLoginButtonsProps {
  readonly logins: readonly TestLogin[];
  readonly onSelect: (login: TestLogin) => void;
}

export function TestLoginButtons({ logins, onSelect }: TestLoginButtonsProps): ReactElement {
  return (
    <View style={styles.row}>
      {logins.map((login) => (
        <Button
          key={login.label}
          label={login.label}
          accessibilityLabel={`Test login: ${login.label}`}
          onPress={() => onSelect(login)}
          style={styles.button}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
