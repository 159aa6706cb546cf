import {z} from 'zod';

import {LIMITS} from '../limits';
import {businessSchema} from './business';
import {nameSchema} from './inputFields';
import {emailSchema, memberSchema} from './members';

const passwordSchema = z
  .string()
  .max(LIMITS.maxPasswordLength, `Use at most ${LIMITS.maxPasswordLength} characters`);
const newPasswordSchema = passwordSchema.min(
  LIMITS.minPasswordLength,
  `Use at least ${LIMITS.minPasswordLength} characters`,
);
export const linkTokenSchema = z
  .string()
  .trim()
  .regex(/^[\w-]{1,200}$/, 'Paste the whole link from the e-mail');

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  businessName: nameSchema,
  displayName: nameSchema,
});
export type SignUpInput = z.input<typeof signUpSchema>;

export const loginSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password'),
});
export type LoginInput = z.input<typeof loginSchema>;

export const acceptInviteSchema = z.object({
  token: linkTokenSchema,
  password: newPasswordSchema,
  displayName: nameSchema,
});
export type AcceptInviteInput = z.input<typeof acceptInviteSchema>;

export const requestPasswordResetSchema = z.object({email: emailSchema});
export type RequestPasswordResetInput = z.input<typeof requestPasswordResetSchema>;

export const resetPasswordSchema = z.object({token: linkTokenSchema, password: newPasswordSchema});
export type ResetPasswordInput = z.input<typeof resetPasswordSchema>;

export const profileSchema = z.object({member: memberSchema, business: businessSchema});
export type Profile = z.infer<typeof profileSchema>;

export const sessionSchema = profileSchema.extend({token: z.string()});
export type Session = z.infer<typeof sessionSchema>;
