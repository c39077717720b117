import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Sheet } from '../../ui/Sheet';

interface Props {
  title: string;
  subtitle: string;
  submitLabel: string;
  pending: boolean;
  /** Whether closing would lose something that was typed. */
  hasDraft: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({ submitLabel, pending, hasDraft, onSubmit, onClose, ...sheet }: Props) {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  return isAsking ? (
    <Dialog
      destructive
      title={t`Discard changes?`}
      message={t`What you typed hasn’t been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      onConfirm={onClose}
      onClose={() => setAsking(false)}
    />
  ) : (
    <Sheet
      {...sheet}
      onClose={hasDraft ? () => setAsking(true) : onClose}
      footer={<Button grow label={submitLabel} pending={pending} onPress={onSubmit} />}
    />
  );
}
