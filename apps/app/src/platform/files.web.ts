import { FileFailure } from './file-failure';
import type { FetchSubscription, PickTextFile } from './types';

function chooseFile(accept: string): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    hidden: true,
  });
  // Safari on iOS sends no events to an input outside the document.
  document.body.append(input);
  return new Promise<File | undefined>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  }).finally(() => input.remove());
}

export const pickTextFile: PickTextFile = async ({ extension, mimeType, maxBytes }) => {
  const file = await chooseFile(`.${extension},${mimeType}`);
  if (!file) return null;
  if (file.size > maxBytes) throw new FileFailure('too_large');
  try {
    return { name: file.name, text: await file.text() };
  } catch (cause) {
    throw new FileFailure('unreadable', { cause });
  }
};

export const fetchSubscription: FetchSubscription = null;
