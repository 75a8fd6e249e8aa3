import { fireEvent, screen } from '@testing-library/react-native';

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}
