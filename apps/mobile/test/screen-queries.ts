import { fireEventAsync, screen } from '@testing-library/react-native';

export function findButton(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole('button', { name });
}

/** Waits for the button with the accessible `name`, and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await findButton(name));
}
