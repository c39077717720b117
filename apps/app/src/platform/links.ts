import { Linking } from 'react-native';
import { pathOfNotice } from './push/notice-data';
import { system } from './push/system';
import type { Links } from './types';

/** The system hands over only the server's `/join/` and `/trips/` links, which the app claims. */
const pathOfLink = (url: string | null | undefined) =>
  /^https:\/\/[^/?#]+(\/.*)$/i.exec(url ?? '')?.[1] ?? null;

export const links: Links = {
  initialPath: async () =>
    pathOfLink(await Linking.getInitialURL()) ?? pathOfNotice(await system.initialTap()),

  onPath(listener) {
    const report = (path: string | null) => path && listener(path);
    const urls = Linking.addEventListener('url', ({ url }) => report(pathOfLink(url)));
    const stopTaps = system.onTap((data) => report(pathOfNotice(data)));
    return () => {
      urls.remove();
      stopTaps();
    };
  },
};
