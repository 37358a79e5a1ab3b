/** Explanations for each month in Japan time, by personal plan. */
export const PLANS = {
  free: {plan: 'free', period: 'none', monthlyQuota: 5},
  standard_monthly: {plan: 'standard', period: 'month', monthlyQuota: 50},
  standard_yearly: {plan: 'standard', period: 'year', monthlyQuota: 50},
  premium_monthly: {plan: 'premium', period: 'month', monthlyQuota: 200},
} as const;

export type PlanId = keyof typeof PLANS;

/** Each is also the product id in App Store Connect and in the Play Console. */
export const PAID_PLAN_IDS = [
  'standard_monthly',
  'standard_yearly',
  'premium_monthly',
] as const satisfies PlanId[];

export type PaidPlanId = (typeof PAID_PLAN_IDS)[number];
