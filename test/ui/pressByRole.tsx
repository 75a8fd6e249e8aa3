import { fireEvent, screen } from '@testing-library/react-native';

/** Waits until the control is enabled, because a press on a disabled one is lost. */
export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}
