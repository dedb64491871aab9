import { counted, type LogSync } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { Row } from '@/components/ui/Row';
import { useLibrary } from '@/hooks/store/useDevice';

interface Props<Entry> {
  logId: string;
  sync: Pick<LogSync<Entry>, 'refused' | 'parkedBecause'>;
  /** Says what a refused entry was. */
  describe?: (entry: Entry) => string;
}

/** What the server would not take from a game or a group. Nothing shows while all is well. */
export function SyncProblems<Entry extends { id: string }>(props: Props<Entry>): ReactElement {
  const { logId, sync, describe } = props;
  const library = useLibrary();
  const [isOpen, setIsOpen] = useState(false);
  const { refused, parkedBecause } = sync;

  function resolve(entryId: string, choice: 'retry' | 'discard'): void {
    if (refused.length === 1) setIsOpen(false);
    library.resolveRefused(logId, entryId, choice);
  }

  return (
    <>
      {!!parkedBecause && (
        <Banner tone="error" message={`Not syncing, but kept on this device. ${parkedBecause}`} />
      )}
      {refused.length > 0 && (
        <Banner
          tone="error"
          message={`The server refused ${counted(refused.length, 'change')}.`}
          action={{ label: 'Review', onPress: () => setIsOpen(true) }}
        />
      )}
      {isOpen && (
        <Dialog title="Refused changes" onClose={() => setIsOpen(false)}>
          {refused.map(({ entry, reason }) => (
            <Card key={entry.id}>
              {describe && <AppText variant="strong">{describe(entry)}</AppText>}
              <AppText variant="small">{reason}</AppText>
              <Row>
                <Button compact grow label="Discard" onPress={() => resolve(entry.id, 'discard')} />
                <Button compact grow label="Send again" onPress={() => resolve(entry.id, 'retry')} />
              </Row>
            </Card>
          ))}
        </Dialog>
      )}
    </>
  );
}
