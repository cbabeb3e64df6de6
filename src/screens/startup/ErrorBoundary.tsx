import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { getErrorMessage } from '../../domain/errors';
import { FailureScreen } from './FailureScreen';

interface ErrorBoundaryState {
  errorMessage: string | null;
}

/** Catches render errors. Restarting remounts the children, which reloads the fleet and any draft. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { errorMessage: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { errorMessage: getErrorMessage(error) };
  }

  render(): ReactNode {
    const { errorMessage } = this.state;
    if (errorMessage === null) {
      return this.props.children;
    }
    return (
      <FailureScreen
        title="Something went wrong"
        detail={`Everything you have saved is safe.\nCause: ${errorMessage}`}
        actionLabel="Back to my fleet"
        onAction={() => this.setState({ errorMessage: null })}
      />
    );
  }
}
