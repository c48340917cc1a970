import { FakeFmsLink } from './FakeFmsLink';

const OPERATION_LATENCY_MS = 350;

/** The browser preview's card, behind both the cable and the wireless link. The dev panel sets its fault. */
export const simulatedFmsLink = new FakeFmsLink();
simulatedFmsLink.waitForLatency = () => new Promise((resolve) => setTimeout(resolve, OPERATION_LATENCY_MS));
