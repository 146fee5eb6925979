import { screen, userEvent } from '@testing-library/react-native';

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
