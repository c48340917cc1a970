import { act, screen } from '@testing-library/react-native';

import { createAircraftFixture } from '../../dev/testing/aircraftFixtures';
import { createFakeServices } from '../../dev/testing/createFakeServices';
import { fillField, pressButton, pressControl, renderApp } from '../../dev/testing/jest/renderApp';
import { createMissionFixture } from '../../dev/testing/missionFixtures';
import { getAircraftStore, getMissionStore } from '../features/records';

const h225 = createAircraftFixture();

async function openEditor(options: Parameters<typeof renderApp>[0] = {}) {
  const { scope, services } = await renderApp({ aircraft: [h225], ...options });
  await pressControl('tab', 'Aircraft');
  await pressButton('Open N225HL');
  return { scope, services, getStoredAircraft: () => getAircraftStore(scope).getRecord(h225.id) };
}

async function startNewH225() {
  const app = await renderApp();
  await pressControl('tab', 'Aircraft');
  await pressButton('Add aircraft');
  await pressButton('Choose H225');
  return app;
}

describe('new aircraft', () => {
  it('needs only a registration, an empty weight and an arm for an H225', async () => {
    const { scope } = await startNewH225();

    await fillField('Registration', 'ln-ojf');
    await fillField('Empty weight', '6712,5');
    await fillField('Empty arm', '4.715');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Open LN-OJF' })).toBeOnTheScreen();
    expect(getAircraftStore(scope).listRecords()).toMatchObject([
      { typeModelId: 'h225', emptyWeightKg: 6712.5, emptyArmM: 4.715 },
    ]);
  });

  it('names the empty fields and saves nothing', async () => {
    const { scope } = await startNewH225();

    await pressButton('Save');

    expect(screen.getByText('Check: Registration, Empty weight, Empty arm.')).toBeOnTheScreen();
    expect(getAircraftStore(scope).listRecords()).toEqual([]);
  });
});

describe('existing aircraft', () => {
  it('returns its planned missions to draft when it is edited', async () => {
    const mission = createMissionFixture({ aircraftId: h225.id, status: 'planned' });
    const { scope } = await openEditor({ missions: [mission] });

    await fillField('Empty weight', '6800');
    await pressButton('Save');

    expect(getMissionStore(scope).getRecord(mission.id)?.status).toBe('draft');
  });

  it('is not saved while a field holds text that is not a number', async () => {
    const { getStoredAircraft } = await openEditor();

    await fillField('Registration', 'N1');
    await fillField('Empty weight', '68o0');
    await pressButton('Save');

    expect(getStoredAircraft()).toEqual(h225);
  });

  it('keeps typed text when the user declines to discard it', async () => {
    await openEditor();

    await fillField('Registration', 'N1');
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Registration')).toHaveDisplayValue('N1');
  });

  it('rejects a self-intersecting envelope by name', async () => {
    const { getStoredAircraft } = await openEditor();

    await pressControl('radio', 'Balance');
    await fillField('CG envelope, row 2, Arm (m)', '5.1');
    await pressButton('Save');

    expect(screen.getByText(/The envelope crosses itself/)).toBeOnTheScreen();
    expect(getStoredAircraft()).toEqual(h225);
  });

  it('stores a hover table from the clipboard as operator data', async () => {
    const { services, getStoredAircraft } = await openEditor();
    services.documentService.clipboardText = '\t0\t30\n0\t10,500\t10,000\n4000\t9,800\t9,200';

    await pressControl('radio', 'Hover');
    await pressButton('Paste OGE hover limit');
    await pressButton('Paste from clipboard');
    await pressButton('Use this table');
    await pressButton('Save');

    expect(getStoredAircraft()?.operatorData.hoverOge).toEqual({
      pressureAltsFt: [0, 4000],
      tempsC: [0, 30],
      limitsKg: [
        [10_500, 10_000],
        [9800, 9200],
      ],
    });
  });

  it('cannot be deleted while a mission uses it', async () => {
    const { getStoredAircraft } = await openEditor({ missions: [createMissionFixture({ aircraftId: h225.id })] });

    await pressButton('Delete aircraft');

    expect(screen.getByText('N225HL is in use')).toBeOnTheScreen();
    expect(getStoredAircraft()).toEqual(h225);
  });

  it('is restored by Undo after deletion', async () => {
    const { getStoredAircraft } = await openEditor();

    await pressButton('Delete aircraft');
    await screen.findByText('No aircraft yet');
    await pressButton('Undo');

    expect(getStoredAircraft()).toEqual(h225);
  });

  it('says when the stored profile changes while it is open', async () => {
    const { scope } = await openEditor();

    await act(() => getAircraftStore(scope).saveRecord({ ...h225, emptyWeightKg: 6900 }));

    expect(screen.getByText('This aircraft was changed on another device')).toBeOnTheScreen();
  });

  it('is read-only without a subscription', async () => {
    const services = createFakeServices();
    services.subscriptionService.status = 'expired';
    await openEditor({ services });

    expect(screen.getByLabelText('Empty weight')).toBeDisabled();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });
});
