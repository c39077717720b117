import { readFileSync } from 'node:fs';
import { StyleSheet } from 'react-native';

const accessibility = readFileSync(
  require.resolve('react-native/Libraries/Components/View/ViewAccessibility'),
  'utf8',
);
const ROLES = /export type Role =([^;]+);/.exec(accessibility)[1].match(/\w+/g);

const CSS_ONLY = /\d(r?em|v[hw]|dvh)$|^(sticky|fixed|grid|block|inline.*)$|calc\(/;

const sheetAround = ({ parent }) =>
  parent && (parent.type === 'Modal' ? parent : sheetAround(parent));

/** What Jest's renderer lets through, and a phone would drop or fail on. */
export function phoneFaults(root) {
  const views = root.queryAll(() => true);
  const faults = views.flatMap(({ props: { role, style } }) => [
    ...(role && !ROLES.includes(role) ? [`role ${role}`] : []),
    ...Object.entries(StyleSheet.flatten(style) ?? {})
      .filter(([, value]) => typeof value === 'string' && CSS_ONLY.test(value))
      .map((entry) => entry.join(': ')),
  ]);
  const hosts = views.filter(({ type }) => type === 'Modal').map(sheetAround);
  if (new Set(hosts).size < hosts.length)
    faults.push('two sheets side by side: iOS shows only the first');
  return [...new Set(faults)];
}
