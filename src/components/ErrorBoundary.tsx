import { StatusBar } from 'expo-status-bar';
import { Component, type ReactNode } from 'react';

import { AppShell } from './AppShell';
import { Screen } from './layout/Screen';
import { ScreenScrollView } from './layout/ScreenScrollView';
import { ErrorCard } from './StateCard';
import { i18n } from '../i18n';
import type { CrashReporter } from '../services/platformServices';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Sits above the services, so that it also catches a database that fails to open at launch. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <AppShell>
        <StatusBar style="light" />
        <Screen>
          <ScreenScrollView>
            <ErrorCard
              title={i18n.t('common.crashTitle')}
              message={i18n.t('common.crashMessage')}
              onRetry={() => this.setState({ hasError: false })}
            />
          </ScreenScrollView>
        </Screen>
      </AppShell>
    );
  }
}
