import { createAccountStorage } from '../../src/storage/createAccountStorage';
import {
  readProject,
  readSummaries,
} from '../../src/storage/projectRepository';
import {
  readLastAccount,
  writeLastAccount,
} from '../../src/storage/sessionRepository';
import { createStores } from '../../src/stores/createStores';

async function writeAccountData(
  services,
  accountId,
  { projects = [], tags = [], catalogProducts, settings },
) {
  const stores = createStores({ services, accountId });
  await stores.load();
  try {
    if (settings) {
      stores.settings.getState().updateSettings(settings);
    }
    if (tags.length > 0) {
      const { tags: storedTags, saveTags } = stores.tags.getState();
      const isNew = ({ id }) => storedTags.every(tag => tag.id !== id);
      saveTags([...storedTags, ...tags.filter(isNew)]);
    }
    if (catalogProducts) {
      stores.catalog.getState().replaceProducts(catalogProducts);
    }
    await stores.projects.getState().addProjects(projects);
  } finally {
    await stores.dispose();
  }
}

/**
 * Returns the actions of the control panel and the browser tests. Data is
 * written through separate stores while the app is unmounted, so the app has
 * no entry point for it.
 */
export function createPreview({
  services,
  mountApp,
  unmountApp,
  pressBack,
  setKeyboardVisible,
}) {
  const { keyValueStore } = services;

  async function requireAccountId() {
    const account = await readLastAccount(keyValueStore);
    if (!account) {
      throw new Error('Sign in first.');
    }
    return account.id;
  }

  async function runUnmounted(action) {
    unmountApp();
    try {
      await action();
    } finally {
      mountApp();
    }
  }

  return {
    services,
    pressBack,
    setKeyboardVisible,

    setOffline: isOffline => services.network.controls.setOnline(!isOffline),

    callControl: (serviceName, controlName, ...controlArguments) =>
      services[serviceName].controls[controlName](...controlArguments),

    /** Adds `{ projects, tags, catalogProducts, settings }` to the signed-in account. */
    async addData(data) {
      const accountId = await requireAccountId();
      await runUnmounted(() => writeAccountData(services, accountId, data));
    },

    createAccount: ({ email, password, isPro, data }) =>
      runUnmounted(async () => {
        const account = await services.auth.signUp(email, password);
        await writeLastAccount(keyValueStore, account);
        if (isPro) {
          await services.billing.controls.grantPro();
        }
        await writeAccountData(services, account.id, data);
      }),

    /** Resolves to the projects as they are stored, newest first. */
    async readProjects() {
      const storage = createAccountStorage({
        keyValueStore,
        accountId: await requireAccountId(),
      });
      const { summaries } = await readSummaries(storage);
      const results = await Promise.all(
        summaries.map(({ id }) => readProject(storage, id)),
      );
      return results
        .map(({ record }) => record)
        .filter(Boolean)
        .sort((first, second) =>
          second.updatedAt.localeCompare(first.updatedAt),
        );
    },
  };
}
