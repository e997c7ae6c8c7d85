import { Component, Suspense, type ReactNode } from 'react';
import { ApiError } from '../services/api.service';
import { Alert } from './Alert';
import { Button } from './Button';

interface LoadBoundaryProps {
  children: ReactNode;
}

interface LoadBoundaryState {
  error: Error | null;
}

/** Shows that its children are loading, or why they could not be shown. */
export class LoadBoundary extends Component<
  LoadBoundaryProps,
  LoadBoundaryState
> {
  override state: LoadBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): LoadBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) {
      return (
        <Suspense fallback={<p className="empty">Loading…</p>}>
          {this.props.children}
        </Suspense>
      );
    }
    return (
      <div className="empty stack">
        <Alert severity="error">
          {error instanceof ApiError
            ? error.message
            : 'This page could not be shown. Your draft is safe.'}
        </Alert>
        <Button onClick={() => location.reload()}>Try again</Button>
      </div>
    );
  }
}
