import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMMON_STRINGS } from '../constants';
import { ActionButton } from './ActionButton';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Replaces the default retry, which renders the children again. */
  onRetry?: () => void;
  onGoHome?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces children that throw with a way back. It reports the error to no one. */
export class ErrorBoundary extends Component<
  ErrorBoundaryProps,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  private readonly clearError = (): void => this.setState({ hasError: false });

  private readonly goHome = (): void => {
    this.props.onGoHome?.();
    this.clearError();
  };

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    const strings = COMMON_STRINGS.screenError;
    return (
      <View role="alert" style={styles.container}>
        <EmptyState
          icon={faTriangleExclamation}
          title={strings.title}
          message={strings.message}
        >
          <ActionButton
            variant="filled"
            label={strings.retry}
            onPress={this.props.onRetry ?? this.clearError}
          />
          {this.props.onGoHome && (
            <ActionButton label={strings.goHome} onPress={this.goHome} />
          )}
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center' },
});
