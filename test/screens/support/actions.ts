import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

// Longer than the closing animation of a sheet.
const SETTLE_DURATION_MS = 300;

/** Presses the last match, which is the one on top when a sheet or dialog is open. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  if (control) fireEvent.press(control);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}
