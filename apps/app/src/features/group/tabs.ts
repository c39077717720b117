import { msg } from '@lingui/core/macro';

export const TAB_NAMES = {
  calendar: msg`My calendar`,
  best: msg`Best dates`,
  everyone: msg`Everyone`,
};

export type Tab = keyof typeof TAB_NAMES;
