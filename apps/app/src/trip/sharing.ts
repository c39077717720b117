import { t } from '@lingui/core/macro';
import type { Group } from '@tripspan/core';
import { copyText, shareText } from '../platform/share';
import { showToast } from '../ui/toast';

/** Opens the system's share sheet. A browser that has none copies the text, and says so. */
export async function share(text: string): Promise<void> {
  if ((await shareText(text)) === 'copied')
    showToast({ text: t`Copied. Paste it into your chat.` });
}

export async function copy(text: string): Promise<void> {
  await copyText(text);
  showToast({ text: t`Copied` });
}

/** The link stands on a line of its own, so that chat apps take no punctuation into it. */
export function invitationText({ name, inviteCode, inviteLink }: Group): string {
  return [
    t`Help find dates for “${name}”: cross out the days you can’t go.`,
    inviteLink,
    t`Or enter the code ${inviteCode} in Tripspan.`,
  ].join('\n');
}

/** A trip's name as a file name that every system accepts. */
export function fileNameFor({ name }: Group, extension: string): string {
  const stem = name.replace(/[\s\\/:*?"<>|.#%]+/g, '-').replace(/^-|-$/g, '');
  return `${stem || 'trip'}.${extension}`;
}
