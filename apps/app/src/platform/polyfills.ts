import 'react-native-get-random-values';
// Hermes has no Locale or PluralRules. Plural rules for a tag with a region need Locale, so it is first.
import '@formatjs/intl-locale/polyfill-force.js';
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';
import punycode from 'punycode.js';

// joi reads an address's domain through `URL`. React Native's leaves one like bücher.example
// unencoded, and the address would be refused.
globalThis.URL = class extends URL {
  override get host() {
    return punycode.toASCII(super.host);
  }
};
