const getRandomBase64 = (length) =>
  'Wlpa'.repeat(Math.floor(length / 3)) + ['', 'Wg==', 'Wlo='][length % 3];

export const TurboModuleRegistry = { getEnforcing: () => ({ getRandomBase64 }) };

/** As the blob module, which React Native's `URL` can do without. */
export default null;
