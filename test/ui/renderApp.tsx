import { renderAsync } from '@testing-library/react-native';
import { App } from '../../App';
import { createFakeServices } from '../fakes/createFakeServices';

export async function renderApp(services = createFakeServices()) {
  await renderAsync(<App services={services} />);
  return services;
}
