import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface Props {
  title?: string;
  message: string;
  busy?: boolean;
  onRetry: () => void;
}

export function RetryState({ title = 'That didn’t load', message, busy, onRetry }: Props): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: 'Try again', icon: 'refresh', busy, onPress: () => onRetry() }}
    />
  );
}
