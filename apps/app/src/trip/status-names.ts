import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { TileStatus } from './status-shapes';

export const STATUS_NAMES: Record<TileStatus, MessageDescriptor> = {
  free: msg`Free`,
  unavailable: msg`Unavailable`,
  maybe: msg`Maybe`,
  silent: msg`Not answered`,
};
