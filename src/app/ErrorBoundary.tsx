import { Component } from 'react';
import type { ReactNode } from 'react';
import { queryClient } from '@api/queryClient';
import { RecoveryScreen } from './RecoveryScreen';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  retryRender = (): void => this.setState({ hasError: false });

  /** Recovers from cached data that fails to render. Vendor stores are kept. */
  clearCacheAndRetry = (): void => {
    // `clear` would detach the observers outside React, which signal the alerts.
    queryClient.removeQueries({ type: 'inactive' });
    queryClient.resetQueries();
    this.retryRender();
  };

  render(): ReactNode {
    return this.state.hasError ? (
      <RecoveryScreen
        onRetry={this.retryRender}
        onReload={this.clearCacheAndRetry}
      />
    ) : (
      this.props.children
    );
  }
}
