import { useLingui } from '@lingui/react/macro';
import type { Group } from '@tripspan/core';
import { Badge } from '../ui/Badge';

export function StatusBadge({ status }: Pick<Group, 'status'>) {
  const { t } = useLingui();
  return status === 'confirmed' ? (
    <Badge kind="solid" label={t`Confirmed`} />
  ) : (
    <Badge label={t`Planning`} />
  );
}
