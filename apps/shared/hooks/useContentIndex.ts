import { useStore } from 'zustand';
import type { ContentIndex } from '../domain';
import { useServices } from './useServices';

/** The current content. The component renders again when an update replaces it. */
export function useContentIndex(): ContentIndex {
  return useStore(useServices().content.store, state => state.index);
}
