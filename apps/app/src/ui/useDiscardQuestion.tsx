import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { DiscardDialog } from './DiscardDialog';

/**
 * Asks before changes are lost by leaving the screen or the page. The caller shows `question`, and
 * sends any other way of losing them through `askBefore`.
 */
export function useDiscardQuestion(hasChanges: boolean) {
  const navigation = useNavigation();
  const [discard, setDiscard] = useState<(() => void) | null>(null);
  const askBefore = (leave: () => void) => (hasChanges ? setDiscard(() => leave) : leave());
  usePreventRemove(hasChanges, ({ data }) => askBefore(() => navigation.dispatch(data.action)));

  useEffect(() => {
    if (!hasChanges || Platform.OS !== 'web') return;
    const letBrowserAsk = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', letBrowserAsk);
    return () => window.removeEventListener('beforeunload', letBrowserAsk);
  }, [hasChanges]);

  const question = discard && <DiscardDialog onDiscard={discard} onKeep={() => setDiscard(null)} />;
  return { question, askBefore };
}
