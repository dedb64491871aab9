import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLibrary } from '@/hooks/store/useDevice';
import { useWatched } from '@/hooks/store/useWatched';

const NOT_SAVED = 'This device could not save your latest changes. Free some storage and keep the app open.';

/** A save that is failing, and what happened out of sight. */
export function Notices(): ReactElement {
  const library = useLibrary();
  const notices = useWatched(library.notices);
  const isFailing = useWatched(library.disk.isFailing);
  return (
    <>
      {isFailing && <Banner tone="error" message={NOT_SAVED} />}
      {notices.map((notice) => (
        <Banner key={notice} message={notice} onDismiss={() => library.dismissNotice(notice)} />
      ))}
    </>
  );
}
