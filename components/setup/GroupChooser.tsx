import type { ReactElement } from 'react';

import { ChipChooser } from '@/components/ui/ChipChooser';
import { Card } from '@/components/ui/Card';
import type { CountsFor } from '@/hooks/setup/useCountsFor';

export function GroupChooser({ countsFor }: { countsFor: CountsFor }): ReactElement | null {
  const { groups, group, choose } = countsFor;
  if (groups.length === 0) return null;
  const options = [
    { value: null, label: 'No group' },
    ...groups.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Card>
      <ChipChooser label="Counts for" options={options} value={group?.id ?? null} onChange={choose} />
    </Card>
  );
}
