import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useDevice, useSession } from '@/hooks/store/useDevice';

/** Asks, after a sign-in, whether what was played here as a guest should join the account. */
export function GuestDataOffer(): ReactElement | null {
  const device = useDevice();
  const { offersGuestData, user } = useSession();
  const answer = useMutation({ mutationFn: (isAdded: boolean) => device.answerGuestData(isAdded) });
  if (!offersGuestData && !answer.isPending && !answer.isError) return null;

  const decline = (): void => void (answer.isPending || answer.mutate(false));
  const actions = (
    <>
      <Button grow label="Keep apart" disabled={answer.isPending} onPress={decline} />
      <Button
        grow
        variant="action"
        label="Add to my account"
        busy={answer.isPending}
        onPress={() => answer.mutate(true)}
      />
    </>
  );
  return (
    <Dialog dirty title="Bring your games along?" onClose={decline} actions={actions}>
      <AppText>
        This device has games or groups from before you signed in. Add them to {user.displayName}’s account to
        sync and share them.
      </AppText>
      <AppText variant="small" muted>
        Kept apart, they stay on this device and show again when you sign out.
      </AppText>
      {answer.error && <Banner tone="error" message={answer.error.message} />}
    </Dialog>
  );
}
