import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Unsubscribe } from '@services/Unsubscribe';
import type { AppStore } from '@store/createAppStore';

/** Loads the core tables, and starts the deferred tasks once the first screen has been drawn. */
export function useStartup(appStore: AppStore): void {
  const isLoaded = useStore(appStore.store, (state) => state.loadStatus.core === 'ready');

  useEffect(() => {
    appStore.actions.loadCoreTables();
    return appStore.subscribeToDevice();
  }, [appStore]);

  useEffect(() => {
    if (!isLoaded) {
      return undefined;
    }
    let stopDeferredTasks: Unsubscribe | undefined;
    // The first callback runs before the first frame, and the second after it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => {
        stopDeferredTasks = appStore.startDeferredTasks();
      });
    });
    return () => {
      cancelAnimationFrame(frameId);
      stopDeferredTasks?.();
    };
  }, [appStore, isLoaded]);
}
