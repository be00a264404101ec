import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { useFocusedStore } from './useFocusedStore';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

const createStoreHook = storeName =>
  function useNamedStore(selector) {
    return useStore(useStores()[storeName], selector);
  };

// For the stores that change with every plan edit.
const createFocusedStoreHook = storeName =>
  function useNamedFocusedStore(selector) {
    return useFocusedStore(useStores()[storeName], selector);
  };

export const useCatalogStore = createStoreHook('catalog');
export const useEditorStore = createFocusedStoreHook('editor');
export const useEntitlementStore = createStoreHook('entitlement');
export const useMeasuringStore = createStoreHook('measuring');
export const useMeterStore = createStoreHook('meter');
export const usePhotosStore = createStoreHook('photos');
export const useProjectsStore = createFocusedStoreHook('projects');
export const useRollPlansStore = createFocusedStoreHook('rollPlans');
export const useSettingsStore = createStoreHook('settings');
export const useTagsStore = createStoreHook('tags');
export const useTransferStore = createStoreHook('transfer');
