import type { Notice, NoticeType } from '@tripspan/core';

type NoticeData = Pick<Notice, 'type' | 'groupId'>;

/** A notice's payload, from whatever the system hands over as a notification's data. */
function readData(data: unknown): NoticeData | null {
  const { type, groupId } = (data ?? {}) as Record<string, unknown>;
  if (typeof type !== 'string' || typeof groupId !== 'string') return null;
  return /^[\w-]+$/.test(groupId) ? { type: type as NoticeType, groupId } : null;
}

export function readNotice(data: unknown, text: { title?: string; body?: string } = {}) {
  const payload = readData(data);
  return payload && { ...payload, title: text.title ?? '', body: text.body ?? '' };
}

/** Where a tap on a notification leads. */
export function pathOfNotice(data: unknown): string | null {
  const payload = readData(data);
  return payload && `/trips/${payload.groupId}`;
}

/** A notification with the same id replaces the one before. */
export const notificationId = ({ type, groupId }: NoticeData) => `${type}:${groupId}`;
