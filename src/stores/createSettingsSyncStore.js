import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';
import { settingsSchema } from '../storage/schemas/settingsSchema';
import { createTaskQueue } from '../utils/createTaskQueue';
import { pickFields } from '../utils/pickFields';
import { rejectAfterTimeout } from '../utils/rejectAfterTimeout';
import { SYNCED_FIELDS } from './createSettingsStore';

/**
 * Mirrors the synced settings in `users/{uid}`. A field that the user changed
 * stays pending until it is uploaded, and until then wins over the server's.
 */
export function createSettingsSyncStore({ services, accountId, settings }) {
  const { backend, network } = services;
  let unsubscribers = [];
  const enqueue = createTaskQueue();
  let isDisposed = false;

  /** Runs requests one at a time. After a failure the fields stay pending. */
  function enqueueRequest(request) {
    const send = () => !isDisposed && network.isOnline() && request();
    return enqueue(send).catch(() => {});
  }

  function saveSettings(changes) {
    if (!isDisposed) {
      settings.getState().saveSettings(changes);
    }
  }

  async function uploadPendingFields() {
    const uploaded = settings.getState();
    if (uploaded.pendingSyncFields.length === 0) {
      return;
    }
    const changes = pickFields(uploaded, uploaded.pendingSyncFields);
    await rejectAfterTimeout(backend.writeSettings(accountId, changes));
    const current = settings.getState();
    saveSettings({
      pendingSyncFields: current.pendingSyncFields.filter(
        field => current[field] !== changes[field],
      ),
    });
  }

  async function downloadFields() {
    const remote = await rejectAfterTimeout(backend.readSettings(accountId));
    const current = settings.getState();
    const changedFields = SYNCED_FIELDS.filter(
      field =>
        !current.pendingSyncFields.includes(field) &&
        v.is(settingsSchema.entries[field], remote[field]) &&
        JSON.stringify(remote[field]) !== JSON.stringify(current[field]),
    );
    if (changedFields.length > 0) {
      saveSettings(pickFields(remote, changedFields));
    }
  }

  function syncSettings() {
    enqueueRequest(uploadPendingFields);
    return enqueueRequest(downloadFields);
  }

  function handleSettingsChange(current, previous) {
    const hasNewChange = current.pendingSyncFields.some(
      field =>
        current[field] !== previous[field] ||
        !previous.pendingSyncFields.includes(field),
    );
    if (hasNewChange) {
      enqueueRequest(uploadPendingFields);
    }
  }

  return createStore(() => ({
    syncSettings,

    load() {
      unsubscribers = [
        settings.subscribe(handleSettingsChange),
        network.subscribe(syncSettings),
      ];
      syncSettings();
    },

    dispose() {
      isDisposed = true;
      unsubscribers.forEach(unsubscribe => unsubscribe());
    },
  }));
}
