import * as Haptics from 'expo-haptics';

import { optional } from './optional';

/** A light tick, for an entry. */
export function tapFeedback(): void {
  optional(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light));
}

/** A firmer buzz, for an outcome: a win, a bust, the end of a timer. */
export function outcomeFeedback(outcome: 'success' | 'warning'): void {
  const { Success, Warning } = Haptics.NotificationFeedbackType;
  optional(Haptics.notificationAsync(outcome === 'success' ? Success : Warning));
}
