import { z } from 'zod';

/** A running countdown holds its end on the clock, so it stays right while the app is asleep. */
export const countdownSchema = z.object({
  lengthMs: z.number(),
  /** What was left when it last stopped. */
  leftMs: z.number(),
  endsAt: z.number().nullable(),
});

export type Countdown = z.infer<typeof countdownSchema>;

export function countdownOf(lengthMs: number): Countdown {
  return { lengthMs, leftMs: lengthMs, endsAt: null };
}

export function countdownLeft({ leftMs, endsAt }: Countdown, now: number): number {
  return endsAt === null ? leftMs : Math.min(leftMs, Math.max(0, endsAt - now));
}

/** Resumes, or starts over once it has run out. */
export function startCountdown(countdown: Countdown, now: number): Countdown {
  const leftMs = countdownLeft(countdown, now) || countdown.lengthMs;
  return { ...countdown, leftMs, endsAt: now + leftMs };
}

export function stopCountdown(countdown: Countdown, now: number): Countdown {
  return { ...countdown, leftMs: countdownLeft(countdown, now), endsAt: null };
}

/** "1:05". It rounds up, so that 0:00 shows only with the buzzer. */
export function countdownText(ms: number): string {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
