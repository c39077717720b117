import type { VendorButtonOrNone } from '../types';

export const VendorButton: VendorButtonOrNone = null;
