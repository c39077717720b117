import { use, useLayoutEffect } from 'react';
import { SchemeContext, useColors } from './theme';
import type { Window as OnPhones } from './Window';

export const Window: typeof OnPhones = ({ children }) => {
  const scheme = use(SchemeContext);
  const { page, accent, line, pressed } = useColors();
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    style.backgroundColor = page;
    style.setProperty('--focus', accent);
    style.setProperty('--line', line);
    style.setProperty('--pressed', pressed);
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', page);
  }, [scheme, page, accent, line, pressed]);
  return <>{children}</>;
};
