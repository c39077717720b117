import Toast from 'react-native-toast-message';

export interface ToastContent {
  text: string;
  kind?: 'info' | 'error';
  /** Retry, Undo or Open. */
  action?: { label: string; onPress: () => void };
}

let current: { content: ToastContent; untilMs: number } | null = null;

export function showToast(content: ToastContent): void {
  current = {
    content,
    untilMs: Date.now() + (content.action || content.kind === 'error' ? 10_000 : 4000),
  };
  resumeToast();
}

export function hideToast(): void {
  current = null;
  Toast.hide();
}

/** Hides this toast if no other has taken its place. */
export function withdrawToast(content: ToastContent | null): void {
  if (content && current?.content === content) hideToast();
}

/** Shows the current toast, for the time that it has left, on the host that is now in front. */
export function resumeToast(): void {
  const visibilityTime = (current?.untilMs ?? 0) - Date.now();
  if (current && visibilityTime > 0)
    Toast.show({ type: 'toast', props: current.content, visibilityTime });
}
