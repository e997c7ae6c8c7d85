import { Suspense, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ErrorBoundary } from '../components';
import { COMMON_STRINGS } from '../constants';
import { useGuideNavigation, useServices } from '../hooks';

interface ScreenBoundaryProps {
  children: ReactNode;
}

/** Contains one screen's loading and failure, so that the tab bar keeps working. */
export function ScreenBoundary({
  children,
}: ScreenBoundaryProps): ReactElement {
  const { openFood } = useGuideNavigation();
  const { reloadPage } = useServices().ports;
  const spinner = (
    <ActivityIndicator
      aria-label={COMMON_STRINGS.loading}
      style={StyleSheet.absoluteFill}
    />
  );
  return (
    <ErrorBoundary onRetry={reloadPage} onGoHome={openFood}>
      <Suspense fallback={spinner}>{children}</Suspense>
    </ErrorBoundary>
  );
}
