import type { Group } from '@tripspan/core';
import { saveFile } from '../platform/share';
import { useAction } from '../state/useAction';
import { useClient } from '../state/useClient';
import { fileNameFor } from './sharing';

export function useCsvExport(group: Group) {
  const client = useClient();
  return useAction(async () => {
    const text = await client.groups.availabilityCsv(group.id);
    await saveFile({ name: fileNameFor(group, 'csv'), mimeType: 'text/csv', text });
  });
}
