import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import { ToastHost } from '#shared/ui';
import { AppProviders } from '../../src/app/providers/AppProviders';
import { createFakeServices } from '../fakes/createFakeServices';

export async function renderWithProviders(element, services = createFakeServices()) {
  await renderAsync(
    <AppProviders services={services}>
      <NavigationContainer>{element}</NavigationContainer>
      <ToastHost />
    </AppProviders>,
  );
  return services;
}
