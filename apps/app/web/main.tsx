/// <reference types="vite/client" />
/// <reference types="vite-plugin-pwa/vanillajs" />
import { i18n } from '@lingui/core';
import { createRoot } from 'react-dom/client';
import { registerSW } from 'virtual:pwa-register';
import { App } from '../src/App';
import './page.css';

/** The worker downloads the whole app, so it waits until the first screens have what they need. */
const INSTALL_AFTER_MS = 3000;

i18n.on('change', () => {
  document.documentElement.lang = i18n.locale;
});

createRoot(document.getElementById('root')!).render(<App />);

// A new version reloads the page by itself. Queued marks are in storage, and lose nothing by that.
setTimeout(() => registerSW({ immediate: true }), INSTALL_AFTER_MS);
