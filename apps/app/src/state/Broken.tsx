import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Stands in the place of a part of the app that didn't load or that failed while drawing. */
export function Broken({ onRetry }: { onRetry?: () => void }) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={CircleAlert}
      title={t`This didn’t load`}
      message={t`Nothing is lost. Check your connection and try again.`}
    >
      {onRetry && <Button label={t`Retry`} onPress={onRetry} />}
    </EmptyState>
  );
}
