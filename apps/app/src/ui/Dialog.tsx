import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  pending?: boolean;
  confirmDisabled?: boolean;
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

/** A question with two answers. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  pending,
  confirmDisabled,
  onConfirm,
  onClose,
  children,
}: Props) {
  const { t } = useLingui();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button grow kind="secondary" label={cancelLabel ?? t`Cancel`} onPress={onClose} />
          <Button
            grow
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            pending={pending}
            disabled={confirmDisabled}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
