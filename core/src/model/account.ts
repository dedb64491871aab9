import * as z from 'zod';
import { colorSchema, idSchema, nameSchema } from './fields';
import { LIMITS } from './limits';

/** The user id of someone playing without an account. */
export const GUEST_ID = 'guest';
/** What a guest is called until they say. */
export const GUEST_NAME = 'Me';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254, 'An email address holds at most 254 characters.')
  .regex(
    /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u,
    'Enter an email address such as ana@example.com.',
  );

/** Keyboards differ in how they compose accents, and the hash must not. */
export const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(LIMITS.passwordMaxLength, `A password holds at most ${LIMITS.passwordMaxLength} characters.`)
  .normalize('NFC');

const newPasswordSchema = passwordSchema.min(
  LIMITS.passwordMinLength,
  `A password needs at least ${LIMITS.passwordMinLength} characters.`,
);

export const profileSchema = z.object({ displayName: nameSchema, color: colorSchema });
export type Profile = z.infer<typeof profileSchema>;

export const userSchema = profileSchema.extend({ id: idSchema, email: z.string().optional() });
export type User = z.infer<typeof userSchema>;

export const logInSchema = z.object({ email: emailSchema, password: passwordSchema });
export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: nameSchema,
  color: colorSchema.optional(),
});
export const changePasswordSchema = z.object({ password: passwordSchema, newPassword: newPasswordSchema });
