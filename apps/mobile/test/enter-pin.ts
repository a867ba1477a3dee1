import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { TEST_PIN } from './test-access';

/** Waits for an empty, enabled PIN pad, and presses the digits of `pin`. */
export async function enterPin(pin = TEST_PIN): Promise<void> {
  await screen.findByLabelText('No digits entered');
  await waitFor(() => expect(screen.getByLabelText('0')).toBeEnabled());
  for (const digit of pin) await fireEventAsync.press(screen.getByLabelText(digit));
}
