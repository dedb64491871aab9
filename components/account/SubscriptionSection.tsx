import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { ValueRow } from '@/components/ui/ValueRow';
import { billing, type Tier } from '@/services/billing';

const TIER_NAMES: Record<Tier, string> = { free: 'Free', subscribed: 'Subscribed' };

const STILL_FREE = {
  purchase: 'The purchase was not completed. You are on the free plan.',
  restore: 'There is no subscription to restore. You are on the free plan.',
};

export function SubscriptionSection(): ReactElement {
  const status = useQuery({ queryKey: ['billing'], queryFn: () => billing.getStatus() });
  const order = useMutation({
    mutationFn: (action: 'purchase' | 'restore') => billing[action](),
    onSettled: () => status.refetch(),
  });
  const error = order.error ?? status.error;
  return (
    <Section title="Subscription">
      <ValueRow label="Plan" value={status.data && TIER_NAMES[status.data]} />
      <AppText variant="small" muted>
        Every game and feature is free, with no ads. Subscribing is optional.
      </AppText>
      {status.data !== 'subscribed' && (
        <Row wrap>
          <Button
            grow
            compact
            label="Subscribe"
            disabled={order.isPending}
            onPress={() => order.mutate('purchase')}
          />
          <Button
            grow
            compact
            label="Restore purchase"
            disabled={order.isPending}
            onPress={() => order.mutate('restore')}
          />
        </Row>
      )}
      {error && <Banner tone="error" message={error.message} />}
      {order.data === 'free' && <Banner message={STILL_FREE[order.variables]} />}
    </Section>
  );
}
