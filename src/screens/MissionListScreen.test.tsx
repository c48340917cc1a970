import { screen } from '@testing-library/react-native';

import { renderApp } from '../../dev/testing/jest/renderApp';

it('acceptance 1: shows "No missions yet" for a new account with an active subscription', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'No missions yet' })).toBeOnTheScreen();
});
