import { test } from '@playwright/test';

import { launchApp, openTab, pressButton, setOffline, signIn } from '../support/appDriver';
import { BOUNDARY_VIEWPORTS, captureScreen, FLIGHT_VIEWPORTS } from './support/captureScreen';
import { captureSheet, fillField, setServerFailing, suspendEndpoint, waitForText } from './support/screenActions';

test('sign-in and the empty screens of a new account', async ({ page }) => {
  await launchApp(page);

  await test.step('sign-in', async () => {
    await captureScreen(page, 'sign-in');
    await fillField(page, 'E-mail address', `chief.pilot.${Date.now()}@mountain-rescue.hoverline.test`);
    await setOffline(page, true);
    await pressButton(page, 'Sign in');
    await captureScreen(page, 'sign-in-offline', BOUNDARY_VIEWPORTS);
    await setOffline(page, false);
    await pressButton(page, /^(Sign in|Retry)$/);
    await fillField(page, 'Sign-in code', '000000');
    await waitForText(page, 'That code is not right');
    await captureScreen(page, 'sign-in-code-failed', BOUNDARY_VIEWPORTS);
  });

  await test.step('missions and user points', async () => {
    await signIn(page, 'Temporary empty account');
    await waitForText(page, 'Hoverline is a planning aid');
    await captureScreen(page, 'planning-aid-notice', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'I understand');
    await captureScreen(page, 'missions-empty');
    await pressButton(page, 'More mission tools');
    await pressButton(page, 'User points');
    await captureScreen(page, 'user-points-empty', BOUNDARY_VIEWPORTS);
  });

  await test.step('aircraft and traces', async () => {
    await openTab(page, 'Aircraft');
    await captureScreen(page, 'aircraft-empty', BOUNDARY_VIEWPORTS);
    await pressButton(page, 'Add aircraft');
    await captureScreen(page, 'aircraft-types');
    await pressButton(page, 'Choose H225');
    await pressButton(page, 'Save');
    await captureScreen(page, 'aircraft-editor-invalid', BOUNDARY_VIEWPORTS);
    await openTab(page, 'Traces');
    await captureScreen(page, 'traces-empty', BOUNDARY_VIEWPORTS);
  });

  await test.step('data packs', async () => {
    const abortRequests = await suspendEndpoint(page, 'packs');
    await openTab(page, 'Data');
    await captureScreen(page, 'packs-loading', BOUNDARY_VIEWPORTS);
    await setServerFailing(page, true);
    await abortRequests();
    await waitForText(page, 'The regions could not be loaded');
    await captureScreen(page, 'packs-failed', BOUNDARY_VIEWPORTS);
    await setOffline(page, true);
    await captureScreen(page, 'packs-offline-empty', BOUNDARY_VIEWPORTS);
  });

  await test.step('flight', async () => {
    await openTab(page, 'Fly');
    await captureScreen(page, 'flight-empty', FLIGHT_VIEWPORTS);
    await captureSheet(page, 'Nearest landing site', 'flight-nearest-empty');
  });
});
