import { commonPorts } from './ports/common';
import { lifecycle } from './ports/lifecycle.web';
import { storage } from './ports/storage.web';
import { vault } from './ports/vault.web';
import { localChannel } from './push/local.web';
import type { CreatePorts } from './types';

export const createPorts: CreatePorts = ({ locale }) => ({
  ...commonPorts,
  serverUrl: location.origin,
  storage,
  vault,
  lifecycle,
  pushChannel: () => localChannel,
  locale,
});
