import './fonts/fonts.css';
import type { Typefaces } from './typefaces';

export const typefaces: Typefaces = {
  title: { fontFamily: 'Fraunces-SemiBold, Georgia, serif' },
  body: {
    fontFamily:
      '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif',
    fontVariant: ['tabular-nums'],
  },
  // Only rem follows a browser's text size. React Native's types know no units, its web renderer does.
  scaled: (points) => `${points / 16}rem` as unknown as number,
};
