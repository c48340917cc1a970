import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createSubscriptionFixture } from '../../dev/services/FakeSubscriptionService';
import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { createFakeServices, type FakeServices } from '../../dev/testing/createFakeServices';
import { emitForegroundEvent } from '../../dev/testing/jest/emitForegroundEvent';
import { fillField, pressButton, pressControl, renderApp, TEST_USER_ID } from '../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../dev/testing/missionFixtures';
import { ApiError } from '../api/ApiError';
import {
  deleteAccountEndpoint,
  requestSignInCodeEndpoint,
  verifySignInCodeEndpoint,
} from '../contract/accountEndpoints';
import { supportEndpoint } from '../contract/supportEndpoint';
import type { SubscriptionStatus } from '../domain/account/subscription';

const CORRECT_CODE = '123456';
const aircraft = createAircraftFixture();
const mission = createMissionFixture({ aircraftId: aircraft.id, name: 'Lake search' });

function renderAccount(status: SubscriptionStatus = 'active') {
  const services = createFakeServices();
  services.subscriptionService.status = status;
  return renderApp({ services, aircraft: [aircraft], missions: [mission] });
}

async function renderSettings() {
  const app = await renderAccount();
  await pressControl('tab', 'Settings');
  return app;
}

async function confirmDialog(name: string) {
  const button = within(screen.getByLabelText(/\?$/)).getByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function renderSignIn() {
  const app = await renderSettings();
  await pressButton('Sign out');
  await confirmDialog('Sign out');
  return app;
}

async function signIn({ apiClient, subscriptionService }: FakeServices, userId: string, enteredCode = CORRECT_CODE) {
  apiClient.setHandler(requestSignInCodeEndpoint, () => ({}));
  apiClient.setHandler(verifySignInCodeEndpoint, ({ code }) => {
    if (code !== CORRECT_CODE) throw new ApiError('codeIncorrect', 'The sign-in code does not match');
    return { userId, customToken: 'token', subscription: createSubscriptionFixture(subscriptionService.status) };
  });
  await fillField('E-mail address', 'crew@example.com');
  await pressButton('Sign in');
  await fillField('Sign-in code', enteredCode);
}

describe('subscription', () => {
  it('acceptance 11: creating a mission with an expired subscription opens the Subscription gate', async () => {
    await renderAccount('expired');

    await pressButton(/^New( mission)?$/);

    expect(await screen.findByRole('heading', { name: 'Your subscription has expired' })).toBeOnTheScreen();
  });

  it('fetches a renewal when the app returns to the foreground', async () => {
    const { services } = await renderAccount('expired');
    await pressButton('Renew');

    services.subscriptionService.status = 'active';
    await emitForegroundEvent();

    expect(await screen.findByRole('heading', { name: 'Your subscription is active' })).toBeOnTheScreen();
  });

  it('uses the cached subscription while the server is unreachable', async () => {
    const services = createFakeServices();
    services.subscriptionService.isFailing = true;
    await renderApp({ services, aircraft: [aircraft] });

    await pressButton('Create');

    expect(await screen.findByLabelText('Mission name')).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('shows the error and a Retry button when the server is unreachable', async () => {
    await renderSignIn();

    await fillField('E-mail address', 'crew@example.com');
    await pressButton('Sign in');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Needs connection/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows an error for an incorrect code', async () => {
    const { services } = await renderSignIn();

    await signIn(services, TEST_USER_ID, '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code is not right/);
  });

  it('leads an account without a subscription to the gate', async () => {
    const { services } = await renderSignIn();
    services.subscriptionService.status = 'none';

    await signIn(services, 'second-user');

    expect(await screen.findByRole('heading', { name: 'Subscribe to start planning' })).toBeOnTheScreen();
  });

  it('shows a second account no record of the first', async () => {
    const { services } = await renderSignIn();

    await signIn(services, 'second-user');

    expect(await screen.findByText('No missions yet', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('retains unsynced records after a sign-out', async () => {
    const { services } = await renderSignIn();

    await signIn(services, TEST_USER_ID, '123 456');

    expect(await screen.findByText(mission.name)).toBeOnTheScreen();
  });
});

describe('settings', () => {
  it('warns about unsynced work before signing out', async () => {
    await renderSettings();

    await pressButton('Sign out');

    expect(screen.getByText('2 changes have not synced')).toBeOnTheScreen();
  });

  it('sends the same support text at the retry after a failure', async () => {
    const { services } = await renderSettings();
    await fillField('Subject', 'Fuel arm');
    await fillField('Message', 'The table looks wrong.');
    await pressButton('Send message');

    services.apiClient.setHandler(supportEndpoint, () => ({}));
    await pressButton('Retry');

    expect(await screen.findByText('Message sent')).toBeOnTheScreen();
    expect(services.apiClient.getRequests(supportEndpoint)[1]).toMatchObject({
      subject: 'Fuel arm',
      message: 'The table looks wrong.',
    });
  });

  async function deleteAccount() {
    await pressButton('Delete account');
    await fillField('Type your e-mail address to confirm', 'pilot@example.com');
    await confirmDialog('Delete account');
  }

  it('removes the user’s files once the server has deleted the account', async () => {
    const { services, scope } = await renderSettings();
    services.apiClient.setHandler(deleteAccountEndpoint, () => ({}));

    await deleteAccount();

    await screen.findByRole('heading', { name: 'Sign in' });
    expect(await services.fileStore.listDirectory(scope.directory)).toEqual([]);
  });

  it('keeps the user’s files when the deletion does not reach the server', async () => {
    const { services, scope } = await renderSettings();

    await deleteAccount();

    await screen.findByText('The deletion did not finish');
    expect(await services.fileStore.listDirectory(scope.directory)).toContain('missions');
  });
});
