import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useContext, useEffect } from 'react';
import { Dimensions } from 'react-native';

import { App } from '../../../src/App';
import type { Aircraft } from '../../../src/domain/aircraft/aircraft';
import type { Mission } from '../../../src/domain/mission/mission';
import { writeSession } from '../../../src/features/account';
import { getPreferencesStore } from '../../../src/features/preferences';
import { getAircraftStore, getMissionStore } from '../../../src/features/records';
import { UserScopeContext } from '../../../src/hooks/useUserScope';
import { createUserScope, type UserScope } from '../../../src/services/UserScope';
import { createSubscriptionFixture } from '../../services/FakeSubscriptionService';
import { createFakeServices, type FakeServices } from '../createFakeServices';

export const TEST_USER_ID = 'test-user';

const WINDOW_SIZES = { tablet: { width: 1280, height: 800 }, phone: { width: 390, height: 844 } };

interface RenderAppOptions {
  readonly services?: FakeServices;
  readonly device?: keyof typeof WINDOW_SIZES;
  readonly aircraft?: readonly Aircraft[];
  readonly missions?: readonly Mission[];
  /** Stores anything else before the app launches. */
  readonly seedData?: (scope: UserScope) => Promise<unknown>;
}

function ScopeProbe({ onScope }: { onScope: (scope: UserScope) => void }) {
  const scope = useContext(UserScopeContext);
  useEffect(() => {
    if (scope) onScope(scope);
  }, [scope, onScope]);
  return null;
}

export function setWindowSize(device: keyof typeof WINDOW_SIZES) {
  const dimensions = { ...WINDOW_SIZES[device], scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Launches the whole app on the files that `services` has. `scope` reaches the running app's stores. */
export async function launchApp(services: FakeServices, device: keyof typeof WINDOW_SIZES = 'tablet') {
  let scope = createUserScope(TEST_USER_ID, services);
  setWindowSize(device);
  render(
    <App services={services}>
      <ScopeProbe onScope={(appScope) => (scope = appScope)} />
    </App>,
  );
  await act(async () => undefined);
  await waitFor(() => expect(screen.queryByLabelText('Loading…')).toBeNull());
  return { services, scope };
}

/** Stores a session and the given data, then launches the app. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { services = createFakeServices(), device = 'tablet', aircraft = [], missions = [], seedData } = options;
  const subscription = createSubscriptionFixture(services.subscriptionService.status, services.clock.getEpochMs());
  await writeSession(services.fileStore, { userId: TEST_USER_ID, email: 'pilot@example.com', subscription });

  const scope = createUserScope(TEST_USER_ID, services);
  await getPreferencesStore(scope).updateValue((preferences) => ({ ...preferences, hasAcceptedPlanningNotice: true }));
  await getAircraftStore(scope).saveRecords(aircraft);
  await getMissionStore(scope).saveRecords(missions);
  await seedData?.(scope);

  return launchApp(services, device);
}

export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Opens a mission from the Missions list. */
export async function openMission({ name }: Pick<Mission, 'name'>, tab?: string) {
  const title = await screen.findByText(name);
  await act(async () => fireEvent.press(title));
  if (tab) await pressControl('tab', tab);
}
