import {z} from 'zod';
import {emptySchema, type Endpoint} from './endpoint';
import {
  codeSchema,
  emailSchema,
  idSchema,
  newPasswordSchema,
  passwordSchema,
  timestampSchema,
} from './fields';
import {profileSchema} from './profiles';

const accountSchema = z.object({
  /** A UUID. Purchases carry it as `appAccountToken` or `obfuscatedAccountId`. */
  id: idSchema,
  email: z.string(),
  consentAt: timestampSchema,
  consentVersion: z.string(),
  createdAt: timestampSchema,
  orgId: idSchema.nullable(),
  /** Deletion removes the record at once. */
  deletedAt: z.null(),
});
export type Account = z.infer<typeof accountSchema>;

const entitlementSchema = z.object({
  accountId: idSchema,
  plan: z.enum(['free', 'standard', 'premium', 'org']),
  period: z.enum(['month', 'year', 'none']),
  monthlyQuota: z.int(),
  /** `grace`: a renewal payment failed. `expired`: back on the free plan after a subscription. */
  status: z.enum(['active', 'grace', 'expired']),
  /** The end of the paid period. */
  renewsAt: timestampSchema.nullable(),
  /** A store will charge again, even while the plan is `org`. */
  isAutoRenewing: z.boolean(),
  organizationName: z.string().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

const usageSchema = z.object({
  accountId: idSchema,
  /** "YYYY-MM" in Japan time. */
  yearMonth: z.string(),
  used: z.int(),
  /** Held by unfinished explanations. A send needs `used + reserved < monthlyQuota`. */
  reserved: z.int(),
});
export type UsageMonth = z.infer<typeof usageSchema>;

const storeSchema = z.enum(['appStore', 'googlePlay']);
export type Store = z.infer<typeof storeSchema>;

const sessionSchema = z.object({token: z.string(), account: accountSchema});

export const ACCOUNT_ENDPOINTS = {
  /** EMAIL_TAKEN; INVALID_CODE, in which case no account is created. An empty `inviteCode` is none. */
  signUp: {
    method: 'post',
    path: '/auth/signup',
    access: 'public',
    request: z.object({
      email: emailSchema,
      password: newPasswordSchema,
      consent: z.literal(true),
      inviteCode: codeSchema.nullish(),
    }),
    response: sessionSchema,
  },
  /** BAD_PASSWORD. */
  signIn: {
    method: 'post',
    path: '/auth/login',
    access: 'public',
    request: z.object({email: emailSchema, password: passwordSchema}),
    response: sessionSchema,
  },
  signOut: {
    method: 'post',
    path: '/auth/logout',
    access: 'session',
    request: emptySchema,
    response: emptySchema,
  },
  /** The parent gate. BAD_PASSWORD. The token lasts PARENT_TOKEN_LIFETIME_MINUTES, in this session only. */
  verifyPassword: {
    method: 'post',
    path: '/auth/verify-password',
    access: 'session',
    request: z.object({password: passwordSchema}),
    response: z.object({parentToken: z.string()}),
  },
  /** Ends every other session. BAD_PASSWORD. */
  changePassword: {
    method: 'post',
    path: '/auth/change-password',
    access: 'session',
    request: z.object({
      currentPassword: passwordSchema,
      newPassword: newPasswordSchema,
    }),
    response: emptySchema,
  },
  /** Emails a code of RESET_CODE_LENGTH digits; succeeds for an unknown email too. MAIL_UNAVAILABLE. */
  requestPasswordReset: {
    method: 'post',
    path: '/auth/request-password-reset',
    access: 'public',
    request: z.object({email: emailSchema}),
    response: emptySchema,
  },
  /** Ends every session and starts a new one. INVALID_CODE. */
  resetPassword: {
    method: 'post',
    path: '/auth/reset-password',
    access: 'public',
    request: z.object({
      email: emailSchema,
      code: codeSchema,
      newPassword: newPasswordSchema,
    }),
    response: sessionSchema,
  },
  getAccount: {
    method: 'get',
    path: '/account',
    access: 'session',
    request: emptySchema,
    response: z.object({
      account: accountSchema,
      /** Oldest first. */
      profiles: z.array(profileSchema),
      entitlement: entitlementSchema,
      usage: usageSchema,
    }),
  },
  deleteAccount: {
    method: 'delete',
    path: '/account',
    access: 'parent',
    request: emptySchema,
    response: emptySchema,
  },
  /** `url` is the path of a ZIP file. It is valid for five minutes. */
  exportAccount: {
    method: 'post',
    path: '/account/export',
    access: 'parent',
    request: emptySchema,
    response: z.object({url: z.string()}),
  },
  /** INVALID_CODE. */
  redeemInviteCode: {
    method: 'post',
    path: '/invite/redeem',
    access: 'session',
    request: z.object({code: codeSchema}),
    response: z.object({entitlement: entitlementSchema}),
  },
  /** For a new purchase and for each restored one. INVALID_PURCHASE, PURCHASE_IN_USE, BILLING_UNAVAILABLE. */
  submitPurchase: {
    method: 'post',
    path: '/billing/purchases',
    access: 'parent',
    request: z.object({
      store: storeSchema,
      /** StoreKit's transaction id, or Google Play's purchase token. */
      receipt: z.string().regex(/^\w[\w.:-]{0,2047}$/),
    }),
    response: z.object({entitlement: entitlementSchema}),
  },
  /** The APNs device token, in hexadecimal. It ends with the session. */
  registerPushDevice: {
    method: 'put',
    path: '/push/device',
    access: 'session',
    request: z.object({
      apnsToken: z
        .string()
        .toLowerCase()
        .regex(/^[\da-f]{32,400}$/),
    }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
