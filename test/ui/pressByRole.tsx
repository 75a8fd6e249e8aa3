import { fireEventAsync, screen } from '@testing-library/react-native';

export async function pressByRole(role, name) {
  await fireEventAsync.press(await screen.findByRole(role, { name }));
}
