import { useEffect } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../domain';
import { useServices } from './useServices';

const UPDATE_INTERVAL_MS = 5 * MINUTE_MS;

/** Checks for updates and watches the position, only while the app is in the foreground. */
export function useForegroundTasks(): void {
  const { content, favorites, location } = useServices();

  useEffect(() => {
    let interval: ReturnType<typeof setInterval> | undefined;

    function startTasks(): void {
      clearInterval(interval);
      interval = setInterval(content.checkForUpdate, UPDATE_INTERVAL_MS);
      void content.checkForUpdate();
      void location.resumeTracking();
    }

    function stopTasks(): void {
      clearInterval(interval);
      location.pauseTracking();
    }

    startTasks();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        startTasks();
        void favorites.syncWithStorage();
      } else if (appState === 'background') {
        stopTasks();
      }
    });
    return () => {
      subscription.remove();
      stopTasks();
    };
  }, [content, favorites, location]);
}
