import { renderAsync } from '@testing-library/react-native';
import { App } from '@app/App';
import type { FakeServices } from './fakeServices';
import { startTestApi } from './testApi';
import type { TestApiOptions } from './testApi';

/** Renders the whole app, with its navigators and signed-in effects. */
export async function renderApp(
  options?: TestApiOptions,
): Promise<FakeServices> {
  const services = await startTestApi(options);
  await renderAsync(<App services={services} />);
  return services;
}
