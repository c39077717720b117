const APP = '^apps/app/src';

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

const VENDOR_SDKS =
  'node_modules/(@invertase|@react-native-(async-storage|community|documents|firebase|google-signin)|react-native-(haptic-feedback|keychain|localize|notify-kit|share)|idb-keyval)/';

/** The layers of docs/architecture.md. */
module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('core-stands-alone', { path: '^packages/core/' }, { path: '^(apps|packages/client)/' }),
    forbid('client-needs-only-core', { path: '^packages/client/' }, { path: '^apps/' }),
    forbid('packages-have-no-io', { path: '^packages/' }, { dependencyTypes: ['core'] }),
    forbid('packages-have-no-react', { path: '^packages/' }, { path: 'node_modules/react' }),
    forbid(
      'server-needs-only-core',
      { path: '^apps/server/' },
      { path: '^(apps/app|packages/client)/' },
    ),
    forbid('app-knows-no-server', { path: APP }, { path: '^apps/server/' }),
    forbid('source-needs-no-tests', {}, { path: '^(tests|bench|scripts)/' }),
    forbid(
      'features-stay-apart',
      { path: `${APP}/features/([^/]+)/` },
      { path: `${APP}/features/`, pathNot: `${APP}/features/$1/` },
    ),
    forbid(
      'navigation-is-on-top',
      { path: `${APP}/(features|trip|state|ui|platform)/` },
      { path: `${APP}/navigation/` },
    ),
    forbid(
      'shared-parts-know-no-feature',
      { path: `${APP}/(trip|state|ui|platform)/` },
      { path: `${APP}/features/` },
    ),
    forbid(
      'ui-knows-no-trips',
      { path: `${APP}/ui/` },
      { path: [`${APP}/(trip|state)/`, '^packages/'] },
    ),
    forbid(
      'vendors-stay-in-platform',
      { path: APP, pathNot: `${APP}/platform/` },
      { path: VENDOR_SDKS },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
