import type { Vault } from '@tripspan/client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { preferences } from '../preferences';

const service = 'tripspan.sign-in';

/** The Keychain outlives the app, and this mark does not: a reinstall starts signed out. */
const WRITTEN_BY_THIS_INSTALL = 'vaultInUse';

export const vault: Vault = {
  async read() {
    if (!(await preferences.read(WRITTEN_BY_THIS_INSTALL))) {
      await resetGenericPassword({ service });
      return null;
    }
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },

  async write(token) {
    if (token === null) {
      await resetGenericPassword({ service });
      return;
    }
    const stored = await setGenericPassword('session', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The phone refused to store the sign-in');
    await preferences.write(WRITTEN_BY_THIS_INSTALL, true);
  },
};
