import { act, screen } from '@testing-library/react-native';
import { renderWithProviders } from '#test/ui/renderWithProviders';
import { UncaughtErrorHandler } from '../providers/UncaughtErrorHandler';

it('shows a fatal error as a toast', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderWithProviders(<UncaughtErrorHandler />);

  act(() => ErrorUtils.getGlobalHandler()(new TypeError('injected defect'), true));

  expect(await screen.findByText('That did not work. Please try again.')).toBeOnTheScreen();
});
