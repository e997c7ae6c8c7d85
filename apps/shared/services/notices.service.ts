import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileStore } from '../types';
import { readJsonFile, tryWriteJsonFile } from './jsonFile';

const DISMISSED_FILE_NAME = 'dismissed-notices.json';

export interface NoticesState {
  dismissedIds: readonly string[];
}

export interface NoticesService {
  store: StoreApi<NoticesState>;
  dismissNotice(noticeId: string): Promise<void>;
}

export async function createNoticesService(
  files: FileStore,
): Promise<NoticesService> {
  const storedIds = await readJsonFile(
    files,
    DISMISSED_FILE_NAME,
    z.array(z.string()),
  );
  const store = createStore<NoticesState>(() => ({
    dismissedIds: storedIds ?? [],
  }));

  function dismissNotice(noticeId: string): Promise<void> {
    const dismissedIds = [...store.getState().dismissedIds, noticeId];
    store.setState({ dismissedIds });
    return tryWriteJsonFile(files, DISMISSED_FILE_NAME, dismissedIds);
  }

  return { store, dismissNotice };
}
