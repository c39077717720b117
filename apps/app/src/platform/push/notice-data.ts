/** Where a tap on a notification leads, given whatever the system hands over as its data. */
export function pathOfNotice(data: unknown): string | null {
  const { groupId } = (data ?? {}) as { groupId?: unknown };
  return typeof groupId === 'string' && /^[\w-]+$/.test(groupId) ? `/trips/${groupId}` : null;
}
