import type { CopyText, SaveFile, ShareText } from './types';

export const copyText: CopyText = (text) => navigator.clipboard.writeText(text);

export const shareText: ShareText = async (text) => {
  if (typeof navigator.share !== 'function') {
    await copyText(text);
    return 'copied';
  }
  try {
    await navigator.share({ text });
    return 'shared';
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return 'cancelled';
    throw error;
  }
};

/** Safari reads the address only once the user has agreed to the download. */
const DOWNLOAD_LIFE_MS = 60_000;

export const saveFile: SaveFile = ({ name, mimeType, text }) => {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_LIFE_MS);
  return Promise.resolve('saved');
};
