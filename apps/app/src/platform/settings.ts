import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** `phones.xcconfig`, which Babel puts in here. */
declare const __PHONE_SETTINGS__: { SERVER_HOST: string; GOOGLE_IOS_URL_SCHEME: string };

export const settings = __PHONE_SETTINGS__;

const DEVELOPMENT_PORT = 4280;

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string };
}

/** A debug build talks to the machine that Metro serves its code from. */
export function findServerUrl(): string {
  if (__DEV__) {
    const { scriptURL } = TurboModuleRegistry.getEnforcing<SourceCode>('SourceCode').getConstants();
    const metroHost = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(scriptURL)?.[1];
    if (metroHost) return `http://${metroHost}:${DEVELOPMENT_PORT}`;
  }
  return `https://${settings.SERVER_HOST}`;
}
