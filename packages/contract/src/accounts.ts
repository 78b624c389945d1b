import { z } from 'zod';
import { idSchema, requiredText, timeSchema } from './common.ts';
import { toAsciiDigits } from './digits.ts';
import { ACCOUNT } from './limits.ts';
import { mediaKeySchema } from './media.ts';

export const ROLES = ['customer', 'retailer', 'partner'] as const;
export const APPROVALS = ['pending', 'approved', 'rejected'] as const;
export const NOTIFICATION_KINDS = ['order_status', 'new_arrival', 'deal'] as const;
export type Role = (typeof ROLES)[number];
export type Approval = (typeof APPROVALS)[number];
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const FORGOT_PASSWORD_MESSAGE = 'If the account exists, a link was sent';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(ACCOUNT.maxEmail)
  .pipe(z.email('Enter an e-mail address like name@example.com'));

const passwordSchema = z
  .string()
  .max(ACCOUNT.maxPassword, `Use at most ${ACCOUNT.maxPassword} characters`);

export const newPasswordSchema = passwordSchema.min(
  ACCOUNT.minPassword,
  `Use at least ${ACCOUNT.minPassword} characters`,
);

/** Empty means no phone number. */
export const phoneSchema = z
  .string()
  .max(40)
  .overwrite((typed) =>
    toAsciiDigits(typed)
      .replace(/[\u2010-\u2015]/g, '-')
      .trim(),
  )
  .regex(/^(\(?\+?([ ().-]*\d){7,15})?$/, 'Enter a phone number like +92 300 1234567');

const nameSchema = requiredText(ACCOUNT.maxName);
const idTokenSchema = z.string().min(1).max(8192);
const notificationKindSchema = z.enum(NOTIFICATION_KINDS);

/** `GET /me`. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  avatarKey: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  role: z.enum(ROLES),
  approval: z.enum(APPROVALS),
  hasPassword: z.boolean(),
  hasGoogle: z.boolean(),
  notifications: z.record(notificationKindSchema, z.boolean()),
  createdAt: timeSchema,
});
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const signUpSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  password: newPasswordSchema,
  role: z.enum(ROLES),
});
export type SignUp = z.infer<typeof signUpSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignIn = z.infer<typeof signInSchema>;

/**
 * `POST /auth/google`. Send the same token again with `role` after `role_required` (a new user),
 * or with `password` after `password_required` (the address already has a password account).
 */
export const googleSignInSchema = z.object({
  idToken: idTokenSchema,
  role: z.enum(ROLES).optional(),
  password: passwordSchema.optional(),
});
export type GoogleSignIn = z.infer<typeof googleSignInSchema>;

export const forgotPasswordSchema = z.object({ email: emailSchema });

/** `PATCH /me`. */
export const profilePatchSchema = z
  .object({
    name: nameSchema,
    phone: phoneSchema.nullable(),
    avatarKey: mediaKeySchema.nullable(),
    notifications: z.partialRecord(notificationKindSchema, z.boolean()),
  })
  .partial();
export type ProfilePatch = z.infer<typeof profilePatchSchema>;

/** `POST /auth/delete-request`. */
export const reauthSchema = z.union(
  [z.object({ password: passwordSchema }), z.object({ idToken: idTokenSchema })],
  'Confirm with your password or your Google account',
);
export type Reauth = z.infer<typeof reauthSchema>;

export const deletionRequestSchema = z.object({
  id: idSchema,
  userId: idSchema,
  requestedAt: timeSchema,
  status: z.enum(['open', 'done']),
});
export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

/** `GET /auth/deleted/:id`: whether a phone should forget what it holds for that user. */
export const accountFateSchema = z.object({ deleted: z.boolean() });
export type AccountFate = z.infer<typeof accountFateSchema>;
