const { formatter } = require('@lingui/format-po');

module.exports = {
  sourceLocale: 'en',
  locales: ['de', 'es', 'fr', 'pt'],
  catalogs: [{ path: '<rootDir>/src/locales/{locale}', include: ['<rootDir>/src'] }],
  catalogsMergePath: '<rootDir>/src/locales/compiled/{locale}',
  compileNamespace: 'json',
  format: formatter({
    origins: false,
    printPlaceholdersInComments: false,
    customHeaderAttributes: { 'Last-Translator': 'model-translated' },
  }),
};
