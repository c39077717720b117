import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import FileShare from 'react-native-share';
import type { CopyText, SaveFile, ShareText } from './types';

export const copyText: CopyText = (text) => Promise.resolve(Clipboard.setString(text));

export const shareText: ShareText = async (message) => {
  const { action } = await Share.share({ message });
  return action === Share.dismissedAction ? 'cancelled' : 'shared';
};

const toBase64 = (text: string) =>
  btoa(Array.from(new TextEncoder().encode(text), (byte) => String.fromCharCode(byte)).join(''));

export const saveFile: SaveFile = async ({ name, mimeType, text }) => {
  const { success } = await FileShare.open({
    // Only the plural options keep the file's name as it is on both systems.
    urls: [`data:${mimeType};base64,${toBase64(text)}`],
    // The name becomes a path, and it comes from the trip's.
    filenames: [name.replace(/[/\\:]/g, '-')],
    type: mimeType,
    useInternalStorage: true,
    failOnCancel: false,
  });
  return success ? 'saved' : 'cancelled';
};
