import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Card } from '../../src/components/Card';
import type { ChoiceOption } from '../../src/components/fields/choiceOption';
import { SegmentedControl } from '../../src/components/fields/SegmentedControl';
import type { SubscriptionStatus } from '../../src/domain/account/subscription';
import { useRefreshSubscription } from '../../src/features/account';
import { devSettingsStore } from './devSettingsStore';

const STATUS_OPTIONS: readonly ChoiceOption<SubscriptionStatus | null>[] = [
  { value: null, label: 'Server' },
  { value: 'active', label: 'Active' },
  { value: 'expired', label: 'Expired' },
  { value: 'none', label: 'None' },
];

export function SubscriptionSection(): ReactElement {
  const { fakeSubscriptionStatus } = useStore(devSettingsStore);
  const refreshSubscription = useRefreshSubscription();

  function selectStatus(status: SubscriptionStatus | null): void {
    devSettingsStore.setState({ fakeSubscriptionStatus: status });
    void refreshSubscription();
  }

  return (
    <Card title="Subscription">
      <SegmentedControl
        isLabelHidden
        label="Subscription"
        options={STATUS_OPTIONS}
        value={fakeSubscriptionStatus}
        onChange={selectStatus}
      />
    </Card>
  );
}
