export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const entries = new Map();

export const setGenericPassword = jest.fn(async (username, password, { service }) => {
  entries.set(service, { username, password });
  return { service };
});
export const getGenericPassword = async ({ service }) => entries.get(service) ?? false;
export const resetGenericPassword = async ({ service }) => entries.delete(service);
