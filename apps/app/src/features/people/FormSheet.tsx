import type { ReactNode } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useDiscardQuestion } from '../../ui/useDiscardQuestion';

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
  const { question, askBefore } = useDiscardQuestion(hasDraft);
  if (question) return question;
  return (
    <Sheet
      {...sheet}
      onClose={() => askBefore(onClose)}
      footer={<Button grow label={submitLabel} pending={pending} onPress={onSubmit} />}
    />
  );
}
