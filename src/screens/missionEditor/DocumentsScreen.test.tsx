import { act, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { FakePackServer } from '../../../dev/services/FakePackServer';
import { createFakeServices, type FakeServices } from '../../../dev/testing/createFakeServices';
import { extractHtmlText } from '../../../dev/testing/documentFixtures';
import { openMission, pressButton, pressControl, renderApp } from '../../../dev/testing/jest/renderApp';
import {
  createLoadItemFixture,
  createMissionFixture,
  createNorthboundPoints,
} from '../../../dev/testing/missionFixtures';
import { generateRealPdf, readPdf } from '../../../dev/testing/pdfProcess';
import { ROUND_FIGURE_AIRCRAFT } from '../../../dev/testing/planFixtures';
import { publishNavdbPack } from '../../../dev/testing/publishedPackFixtures';
import { downloadPacks } from '../../features/packs';
import { getAircraftStore } from '../../features/records';
import type { HtmlViewProps } from '../../services/documents/HtmlView';

const PASSENGERS = [
  createLoadItemFixture({ id: 'passenger-1', name: 'Ada Moreno', weightKg: 64, seat: '1A' }),
  createLoadItemFixture({ id: 'passenger-2', name: 'Jonas Berg', weightKg: 92, seat: '2A' }),
  createLoadItemFixture({ id: 'passenger-3', name: 'Søren Ødegård', weightKg: 78, seat: '3A' }),
];
const MISSION = createMissionFixture({ payload: PASSENGERS });

type RenderOptions = Parameters<typeof renderApp>[0];

async function openDocuments(mission = MISSION, { services = createFakeServices(), ...options }: RenderOptions = {}) {
  const HtmlView = jest.fn(({ accessibilityLabel }: HtmlViewProps) => (
    <View accessible aria-label={accessibilityLabel} />
  ));
  const app = await renderApp({
    services: { ...services, HtmlView },
    aircraft: [ROUND_FIGURE_AIRCRAFT],
    missions: [mission],
    ...options,
  });
  await openMission(mission, 'Documents');
  await screen.findByRole('heading', { name: 'Flight documents' });
  return { ...app, getPreviewProps: () => HtmlView.mock.lastCall[0] };
}

async function shareRealPdf({ documentService }: FakeServices) {
  documentService.generatePdf = generateRealPdf;
  await pressButton('Share PDF');
  return readPdf(documentService.sharedFiles[0].content);
}

/** Returns a function that lets the pending generation finish. */
function suspendGeneration({ documentService }: FakeServices) {
  let resolveGeneration: (bytes: Uint8Array) => void;
  documentService.generatePdf = () => new Promise((resolve) => (resolveGeneration = resolve));
  return () => act(async () => resolveGeneration(Uint8Array.of(1)));
}

describe('PDFs from the Documents tab', () => {
  it("acceptance 7: the manifest is a PDF that lists every passenger's name and weight", async () => {
    const { services } = await openDocuments();

    await pressButton('Preview Passenger manifest');
    const { text } = await shareRealPdf(services);

    expect(text).toMatch(/^Passenger manifest Test mission/);
    expect(text).toMatch(/Name Weight, kg .* Ada Moreno 64 .* Jonas Berg 92 .* Søren Ødegård 78 .* Total 234/);
  });

  it('prints 15, 30 and 45 min for legs of 30 and 60 NM after the speed changes from 90 to 120 kt', async () => {
    const mission = createMissionFixture({ points: createNorthboundPoints([30, 60]) });
    const { services, scope } = await openDocuments(mission, {
      aircraft: [{ ...ROUND_FIGURE_AIRCRAFT, cruiseSpeedKt: 90 }],
    });
    await pressButton('Preview Navigation log');

    await act(() => getAircraftStore(scope).saveRecord({ ...ROUND_FIGURE_AIRCRAFT, cruiseSpeedKt: 120 }));
    const { text } = await shareRealPdf(services);

    // Distance, distance to go, leg time, total time and ETA.
    expect(text).toContain('30.0 60.0 15 0:15 16:15');
    expect(text).toContain('60.0 0.0 30 0:45 16:45');
    expect(text).toContain('Total 90.0 0:45');
  });

  it('prints "Not current" on every page for an expired navdb that the server no longer lists', async () => {
    const services = createFakeServices();
    const server = new FakePackServer(services);
    const expiredPack = publishNavdbPack(server, { version: '2611', expiresAt: '2026-11-26T00:00:00.000Z' });
    const mission = createMissionFixture({ points: createNorthboundPoints([14], { lat: 39, lon: -105 }) });
    await openDocuments(mission, {
      services,
      seedData: (scope) => downloadPacks(scope, [expiredPack]).then(() => server.withdrawPacks()),
    });

    const { text, pageTexts } = await shareRealPdf(services);

    expect(text).toContain('Navigation database: Not current Highlands · Cycle 2611 · Expired 26 Nov 2026');
    expect(pageTexts.filter((pageText) => !pageText.includes('Navigation data: Not current'))).toEqual([]);
  });

  it('prints on the paper size that was chosen before a restart', async () => {
    const { services: firstServices } = await openDocuments();
    await pressControl('radio', 'Letter');
    screen.unmount();

    const { services } = await openDocuments(MISSION, { services: createFakeServices(firstServices.fileStore) });

    const generatePdf = jest.spyOn(services.documentService, 'generatePdf');
    await pressButton('Share PDF');

    expect(generatePdf.mock.lastCall[1]).toMatchObject({ widthPt: 8.5 * 72, heightPt: 11 * 72 });
  });
});

describe('Documents tab', () => {
  it('shares the briefing as one file on a phone that is offline', async () => {
    const { services } = await openDocuments(MISSION, { device: 'phone' });
    await act(async () => services.networkMonitor.setOnline(false));

    await pressButton('Share briefing');

    expect(services.documentService.sharedFiles).toMatchObject([
      { fileName: 'Full briefing - Test mission.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('opens the preview of the chosen document on a phone', async () => {
    const { getPreviewProps } = await openDocuments(MISSION, { device: 'phone' });

    await pressButton('Preview Weight and balance');

    expect(extractHtmlText(getPreviewProps().html)).toMatch(/^ Weight and balance Test mission/);
  });

  it('dates the PDF when it is shared, not when the preview was opened', async () => {
    const { services } = await openDocuments();
    const generatePdf = jest.spyOn(services.documentService, 'generatePdf');
    services.clock.advanceTime(20 * 60_000);

    await pressButton('Share PDF');

    expect(generatePdf.mock.lastCall[0]).toContain('Generated 10 Jan 2027 12:20Z');
  });

  it('leads to the Subscription gate instead of sharing when the subscription has expired', async () => {
    const services = createFakeServices();
    services.subscriptionService.status = 'expired';
    await openDocuments(MISSION, { services });

    await pressButton('Share PDF');

    expect(await screen.findByRole('heading', { name: /subscription has expired/i })).toBeOnTheScreen();
    expect(services.documentService.sharedFiles).toEqual([]);
  });

  it('reports a failure of the print engine, and shares on Retry', async () => {
    const { services } = await openDocuments();
    jest.spyOn(services.documentService, 'generatePdf').mockRejectedValueOnce(new Error('printToFileAsync failed'));
    await pressButton('Share PDF');
    expect(screen.getByRole('alert')).toHaveTextContent('The PDF could not be created');

    await pressButton('Retry');

    expect(services.documentService.sharedFiles).toHaveLength(1);
  });

  it.each([
    ['cancels', 'button', 'Cancel'],
    ['leaves the editor', 'tab', 'Settings'],
  ])('does not open the share sheet when the pilot %s during generation', async (_description, role, name) => {
    const { services } = await openDocuments();
    const finishGeneration = suspendGeneration(services);
    await pressButton('Share PDF');

    await pressControl(role, name);
    await finishGeneration();

    expect(services.documentService.sharedFiles).toEqual([]);
  });

  it('shows the preview again on Retry after the web view fails', async () => {
    const { getPreviewProps } = await openDocuments();
    await act(async () => getPreviewProps().onError());

    await pressButton('Retry');

    expect(screen.getByLabelText('Preview of Full briefing')).toBeOnTheScreen();
  });

  it('offers the manifest but no navigation log without a route', async () => {
    const { getPreviewProps } = await openDocuments(createMissionFixture({ points: [], payload: PASSENGERS }));

    expect(screen.getByRole('button', { name: 'Preview Navigation log' })).toBeDisabled();
    expect(extractHtmlText(getPreviewProps().html)).toContain('Ada Moreno 64 1A Departure Destination');
  });
});
