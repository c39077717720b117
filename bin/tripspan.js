#!/usr/bin/env node
import { launch } from './launcher.js';

void launch(new URL('../dist/server/main.js', import.meta.url));
