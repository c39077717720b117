const { readFileSync } = require('node:fs');

const text = readFileSync(`${__dirname}/phones.xcconfig`, 'utf8');

/** The values of `phones.xcconfig`, by name. */
module.exports = Object.fromEntries(
  Array.from(text.matchAll(/^(\w+) *=(.*)$/gm), ([, name, value]) => [name, value.trim()]),
);
