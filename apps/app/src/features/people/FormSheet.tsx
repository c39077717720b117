import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { DiscardDialog } from '../../ui/DiscardDialog';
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
  const [isAsking, setAsking] = useState(false);
  return isAsking ? (
    <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />
  ) : (
    <Sheet
      {...sheet}
      onClose={hasDraft ? () => setAsking(true) : onClose}
      footer={<Button grow label={submitLabel} pending={pending} onPress={onSubmit} />}
    />
  );
}
