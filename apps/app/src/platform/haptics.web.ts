import type { Haptics } from './types';

// A browser can only buzz, which is too coarse for a tap on a day.
const nothing = () => {};

export const haptics: Haptics = { tick: nothing, grab: nothing, success: nothing };
