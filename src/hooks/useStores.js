import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoresContext = createContext(null);

export function useStores() {
  return useContext(StoresContext);
}

const createStoreHook = storeName =>
  function useNamedStore(selector) {
    return useStore(useStores()[storeName], selector);
  };

export const useCatalogStore = createStoreHook('catalog');
export const useEditorStore = createStoreHook('editor');
export const useEntitlementStore = createStoreHook('entitlement');
export const useMeasuringStore = createStoreHook('measuring');
export const useMeterStore = createStoreHook('meter');
export const usePhotosStore = createStoreHook('photos');
export const useProjectsStore = createStoreHook('projects');
export const useRollPlansStore = createStoreHook('rollPlans');
export const useSettingsStore = createStoreHook('settings');
export const useTagsStore = createStoreHook('tags');
export const useTransferStore = createStoreHook('transfer');
