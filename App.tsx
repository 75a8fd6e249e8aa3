import { ProjectsProvider } from '#features/projects';
import type { AppServices } from '#shared/services';
import { ErrorBoundary, ToastHost } from '#shared/ui';
import { RootNavigator } from './src/app/navigation/RootNavigator';
import { AppProviders } from './src/app/providers/AppProviders';
import { UncaughtErrorHandler } from './src/app/providers/UncaughtErrorHandler';

export function App({ services }: { services: AppServices }): React.JSX.Element {
  const ConverterHost = services.fileConverter.Host;
  return (
    <AppProviders services={services}>
      <ProjectsProvider>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </ProjectsProvider>
      {ConverterHost && <ConverterHost />}
      <ToastHost />
      <UncaughtErrorHandler />
    </AppProviders>
  );
}
