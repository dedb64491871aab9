import { Component, type ReactNode } from 'react';

import { RetryState } from './RetryState';
import { Screen } from './Screen';

interface Props {
  children: ReactNode;
  /** Shown above the message, so that a broken screen can still be left. */
  header?: ReactNode;
}

interface State {
  error: Error | null;
}

// React offers error boundaries only as classes.
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <Screen scroll header={this.props.header}>
        <RetryState
          title="Something went wrong"
          message={`This screen couldn’t be shown: ${error.message}`}
          onRetry={() => this.setState({ error: null })}
        />
      </Screen>
    );
  }
}
