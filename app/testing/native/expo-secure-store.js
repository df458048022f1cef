export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const keychain = new Map();

function valid(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  return key;
}

export const getItemAsync = async (key) => keychain.get(valid(key)) ?? null;

export async function setItemAsync(key, value) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  keychain.set(valid(key), value);
}

export async function deleteItemAsync(key) {
  keychain.delete(valid(key));
}
