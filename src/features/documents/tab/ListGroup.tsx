import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';

export function ListGroup({ title, children }: { readonly title: string; readonly children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <AppText variant="label" role="heading">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });
