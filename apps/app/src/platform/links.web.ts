import { onNotificationTap } from './push/local.web';
import type { Links } from './types';

export const links: Links = {
  initialPath: () => Promise.resolve(location.pathname + location.search + location.hash),
  onPath: onNotificationTap,
};
