/* global print */
import './phone-globals';
import '../../../apps/app/src/platform/polyfills';
import { scenarios } from './scenarios.ts';

async function runAll() {
  const results = {};
  for (const [name, scenario] of Object.entries(scenarios)) {
    try {
      results[name] = await scenario();
    } catch (error) {
      results[name] = { threw: error.stack };
    }
  }
  return results;
}

runAll().then((results) => print(JSON.stringify(results)));
