import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { ErrorBoundary } from './components';
import { ServicesContext, SystemThemeProvider } from './contexts';
import { useAppTheme } from './hooks';
import { GuideNavigator } from './navigation';
import { createGuideServices, type GuideServices } from './services';
import type { GuidePorts } from './types';

interface GuideProps {
  ports: GuidePorts;
}

/** Returns null while the stored state loads, and throws to the error boundary if it cannot. */
function useLoadedServices(ports: GuidePorts): GuideServices | null {
  const [result, setResult] = useState<GuideServices | Error | null>(null);

  useEffect(() => {
    createGuideServices(ports).then(setResult, (cause: unknown) =>
      setResult(new Error('createGuideServices failed', { cause })),
    );
  }, [ports]);

  if (result instanceof Error) {
    throw result;
  }
  return result;
}

function GuideContent({ ports }: GuideProps): ReactElement {
  const theme = useAppTheme();
  const services = useLoadedServices(ports);
  return (
    <View style={[styles.root, { backgroundColor: theme.background }]}>
      <StatusBar
        barStyle={
          theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      {services && (
        <ServicesContext value={services}>
          <GuideNavigator />
        </ServicesContext>
      )}
    </View>
  );
}

/** The whole guide, for phone and browser. `ports` must keep its identity between renders. */
export function Guide({ ports }: GuideProps): ReactElement {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <SystemThemeProvider>
        <ErrorBoundary>
          <GuideContent ports={ports} />
        </ErrorBoundary>
      </SystemThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
