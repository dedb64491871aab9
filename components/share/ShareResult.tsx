import type { Game } from '@game-night/core';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';

import { ShareDialog } from './ShareDialog';

export function ShareResult({ game }: { game: Game }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button icon="share-outline" label="Share" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareDialog game={game} onClose={() => setIsOpen(false)} />}
    </>
  );
}
