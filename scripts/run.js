// `node scripts/run.js TASK`: what every npm script calls, so that each works on a fresh clone.
import { launch } from '../bin/launcher.js';

void launch(new URL('./main.ts', import.meta.url));
