import type { AccountSettings } from '../auth/settings.ts';

/** The links that open the app where it is installed. */
const APP_PATHS = ['/join/*', '/trips/*'];

/** Without a team id it claims nothing, and links stay in the browser. */
export function appleAssociation({ ios: { teamId, bundleId } }: AccountSettings) {
  const components = APP_PATHS.map((path) => ({ '/': path }));
  return {
    applinks: { details: teamId ? [{ appIDs: [`${teamId}.${bundleId}`], components }] : [] },
  };
}

/** Without a signing certificate it claims nothing. */
export function androidAssociation({ android: { packageName, certificates } }: AccountSettings) {
  if (certificates.length === 0) return [];
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: packageName,
        sha256_cert_fingerprints: certificates,
      },
    },
  ];
}
