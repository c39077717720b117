import {
  errorCodes,
  isErrorWithCode,
  isKnownType,
  pick,
  types,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { FileFailure } from './file-failure';
import type { FetchSubscription, PickTextFile } from './types';

const SUBSCRIPTION_TIMEOUT_MS = 60_000;

/** Android's file providers often give a wrong type, which would grey the right file out. */
const pickerType = (extension: string) =>
  (Platform.OS === 'ios' && isKnownType({ kind: 'extension', value: extension }).UTType) ||
  types.allFiles;

export const pickTextFile: PickTextFile = async ({ extension, maxBytes }) => {
  try {
    const [{ uri, name, size }] = await pick({ type: pickerType(extension) });
    if ((size ?? 0) > maxBytes) throw new FileFailure('too_large');
    const text = await (await fetch(uri)).text();
    // A file in the cloud may have no size until it is read.
    if (text.length > maxBytes) throw new FileFailure('too_large');
    return { name: name ?? '', text };
  } catch (cause) {
    if (isErrorWithCode(cause) && cause.code === errorCodes.OPERATION_CANCELED) return null;
    throw cause instanceof FileFailure ? cause : new FileFailure('unreadable', { cause });
  }
};

/** Phones refuse plain HTTP, so every form of the link becomes HTTPS. */
function secureUrl(link: string): string | null {
  const address = link.trim().replace(/^(webcals?|https?):\/\//i, '');
  return /^[\w-]+(\.[\w-]+)+(:\d+)?([/?]\S*)?$/.test(address) ? `https://${address}` : null;
}

// React Native's `fetch` reports no progress, so it could not stop at the limit.
export const fetchSubscription: FetchSubscription = (link, maxBytes) =>
  new Promise((resolve, reject) => {
    const url = secureUrl(link);
    if (!url) throw new FileFailure('bad_link');
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.timeout = SUBSCRIPTION_TIMEOUT_MS;
    request.onprogress = ({ loaded, total }) => {
      if (Math.max(loaded, total) <= maxBytes) return;
      reject(new FileFailure('too_large'));
      request.abort();
    };
    request.onerror = request.ontimeout = () => reject(new FileFailure('unreachable'));
    request.onload = () => {
      if (request.status === 200) resolve(request.responseText);
      else reject(new FileFailure(request.status < 500 ? 'bad_link' : 'unreachable'));
    };
    request.send();
  });
