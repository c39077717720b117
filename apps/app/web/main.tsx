/// <reference types="vite/client" />
import { i18n } from '@lingui/core';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import './page.css';
import { keepUpToDate } from './updates';

i18n.on('change', () => {
  document.documentElement.lang = i18n.locale;
});

createRoot(document.getElementById('root')!).render(<App />);
keepUpToDate();
