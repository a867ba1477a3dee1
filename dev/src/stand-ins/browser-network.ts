import { createFakeNetwork, type FakeNetwork } from '@paperlatch/mobile/test/fakes/fake-network';

/** Starts on Wi-Fi, and follows the controls and the browser's own connectivity events. */
export function createBrowserNetwork(): FakeNetwork {
  const network = createFakeNetwork();
  window.addEventListener('offline', () => network.setConnectionType('offline'));
  window.addEventListener('online', () => network.setConnectionType('wifi'));
  return network;
}
