import type { Billing, Entitlement } from './Billing';

const NO_ENTITLEMENT: Entitlement = { active: false, expiresAt: null };

/** The billing of a build with no store connected: it lists no plans and never grants Pro. */
export const disconnectedBilling: Billing = {
  getPlans: async () => [],
  purchase: async () => 'refused',
  restore: async () => NO_ENTITLEMENT,
  getEntitlement: async () => NO_ENTITLEMENT,
};
