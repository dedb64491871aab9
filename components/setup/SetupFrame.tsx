import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import type { LeaveGuard } from '@/hooks/useLeaveGuard';

import { LeaveQuestion } from '@/components/ui/LeaveQuestion';

interface Props {
  title: string;
  /** A line under the title, on what is about to be played. */
  summary?: string;
  children: ReactNode;
  /** Shown beside the button, since its cause may be scrolled out of view. */
  problem?: string | false;
  submitLabel: string;
  onSubmit: () => void;
  guard: LeaveGuard;
}

export const CHECK_FIELDS = 'Check the fields marked in red.';

/** A form that scrolls above its one button. */
export function SetupFrame({
  title,
  summary,
  children,
  problem,
  submitLabel,
  onSubmit,
  guard,
}: Props): ReactElement {
  const footer = (
    <>
      {!!problem && <Banner tone="warning" message={problem} />}
      <Button variant="action" label={submitLabel} onPress={() => guard.pass(onSubmit)} />
    </>
  );
  return (
    <Screen scroll header={<TopBar title={title} />} footer={footer}>
      {!!summary && (
        <AppText variant="small" center numberOfLines={3}>
          {summary}
        </AppText>
      )}
      {children}
      <LeaveQuestion guard={guard} />
    </Screen>
  );
}
