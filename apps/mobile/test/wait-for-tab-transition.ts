import { setTimeout } from 'node:timers/promises';

import { act } from '@testing-library/react-native';

const TAB_TRANSITION_MS = 50;

/** The tab navigator updates its state from a 32 ms timer after it mounts or switches tabs. */
export async function waitForTabTransition(): Promise<void> {
  await act(() => setTimeout(TAB_TRANSITION_MS));
}
