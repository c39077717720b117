import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import type { Client } from '@tripspan/client';
import { useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Navigation } from './navigation/Navigation';
import { routeAt } from './navigation/paths';
import { prefetchScreensAt } from './navigation/screens';
import { links } from './platform/links';
import { startApp } from './state/start-app';
import { ClientContext } from './state/useClient';
import { usePreferences } from './state/usePreferences';
import { SchemeContext } from './ui/theme';
import { ToastHost } from './ui/ToastHost';
import { Window } from './ui/Window';

export function App() {
  const started = useStartedApp();
  const chosenScheme = usePreferences(({ theme }) => (theme === 'system' ? null : theme));
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={chosenScheme ?? systemScheme}>
      <Window chosenScheme={chosenScheme}>
        {started && (
          <SafeAreaProvider>
            <I18nProvider i18n={i18n}>
              <ClientContext value={started.client}>
                <Navigation initialPath={started.path} />
                <ToastHost />
              </ClientContext>
            </I18nProvider>
          </SafeAreaProvider>
        )}
      </Window>
    </SchemeContext>
  );
}

function useStartedApp() {
  const [started, setStarted] = useState<{ client: Client; path: string | null }>();
  useEffect(() => {
    const starting = startApp();
    const opening = links.initialPath().catch(() => null);
    void opening.then((path) => prefetchScreensAt(path ?? '/'));
    void Promise.all([starting, opening]).then(([{ client }, path]) => {
      const route = routeAt(path ?? '/');
      // Asked for now, a trip arrives while the screen is being drawn. The screen reports a failure.
      if (route.name === 'Trip' && route.params)
        client.groups.load(route.params.groupId).catch(() => {});
      setStarted({ client, path });
    });
    return () => void starting.then(({ stop }) => stop());
  }, []);
  return started;
}
