import { commonPorts } from './ports/common';
import { lifecycle } from './ports/lifecycle';
import { storage } from './ports/storage';
import { vault } from './ports/vault';
import { pushChannelFor } from './push/channel';
import { findServerUrl } from './settings';
import type { CreatePorts } from './types';

export const createPorts: CreatePorts = ({ locale }) => ({
  ...commonPorts,
  serverUrl: findServerUrl(),
  storage,
  vault,
  lifecycle,
  pushChannel: pushChannelFor,
  locale,
});
