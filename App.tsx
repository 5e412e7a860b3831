import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppShell } from './src/components/AppShell';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { DialogHost } from './src/components/overlays/DialogHost';
import { ToastHost } from './src/components/overlays/ToastHost';
import { ThemeProvider } from './src/components/ThemeProvider';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { ServicesContext } from './src/hooks/useServices';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { CrashReporter } from './src/services/platformServices';
import type { Services } from './src/services/services';

export function App({ services }: { services: Services }): ReactElement {
  useAppLifecycle(services);
  return (
    <AppShell>
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ThemeProvider>
            <RootNavigator />
            <DialogHost />
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </ServicesContext>
    </AppShell>
  );
}

interface AppLauncherProps {
  /** Throws when the database cannot be opened or migrated. Retry calls it again. */
  getServices: () => Services;
  crashReporter: CrashReporter;
}

function AppWithServices({ getServices }: Pick<AppLauncherProps, 'getServices'>): ReactElement {
  return <App services={getServices()} />;
}

export function AppLauncher({ getServices, crashReporter }: AppLauncherProps): ReactElement {
  return (
    <ErrorBoundary crashReporter={crashReporter}>
      <AppWithServices getServices={getServices} />
    </ErrorBoundary>
  );
}
