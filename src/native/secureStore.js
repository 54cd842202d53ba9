import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const PREFIX = 'kushal.';
const HAS_RUN_KEY = 'secureStore.hasRun';

/** iOS keeps keychain items after an uninstall, so a new install would start signed in. */
const forgetEarlierInstall = async storage => {
  if (await storage.getItem(HAS_RUN_KEY)) return;

  const ours = (await getAllGenericPasswordServices()).filter(name => name.startsWith(PREFIX));
  await Promise.all(ours.map(service => resetGenericPassword({ service })));
  await storage.setItem(HAS_RUN_KEY, 'yes');
};

export const createSecureStore = storage => {
  const forgetting = forgetEarlierInstall(storage);
  const itemFor = async key => {
    await forgetting;
    return { service: PREFIX + key };
  };

  return {
    get: async key => {
      const found = await getGenericPassword(await itemFor(key));
      return found ? found.password : null;
    },
    set: async (key, value) => {
      const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
      const isSaved = await setGenericPassword(key, value, { ...(await itemFor(key)), accessible });
      if (!isSaved) throw new Error(`The keychain did not save ${key}.`);
    },
    remove: async key => {
      await resetGenericPassword(await itemFor(key));
    },
  };
};
