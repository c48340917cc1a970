import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { fetchInboxMessages } from '../backend/controlClient';

const POLL_INTERVAL_MS = 2000;
const MAX_MESSAGE_COUNT = 5;

export function InboxSection(): ReactElement {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['devInbox'],
    queryFn: () => fetchInboxMessages(),
    refetchInterval: POLL_INTERVAL_MS,
  });
  return (
    <Card title="Mail inbox">
      {messages.length === 0 && (
        <AppText variant="secondary">{isError ? 'The dev backend is not running' : 'No mail yet'}</AppText>
      )}
      {messages.slice(0, MAX_MESSAGE_COUNT).map(({ id, subject, recipients, text }) => (
        <View key={id}>
          <AppText variant="strong">{subject}</AppText>
          <AppText variant="secondary">To {recipients.join(', ')}</AppText>
          <AppText selectable>{text.trim()}</AppText>
        </View>
      ))}
    </Card>
  );
}
