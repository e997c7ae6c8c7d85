import { useEffect, useEffectEvent } from 'react';

/** Safari has none. */
declare const CloseWatcher:
  (new () => { onclose: () => void; destroy(): void }) | undefined;

/** Lets Android's Back button close a sheet instead of leaving the page. */
export function useCloseRequest(onClose: () => void): void {
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    if (typeof CloseWatcher === 'undefined') {
      return undefined;
    }
    const watcher = new CloseWatcher();
    watcher.onclose = () => handleClose();
    return () => watcher.destroy();
  }, []);
}
