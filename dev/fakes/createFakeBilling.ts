import { MILLISECONDS_PER_DAY } from '@/core/calendar';
import type { Billing, Entitlement, Plan, PurchaseResult } from '@/services/billing/Billing';

const PERIOD_DAY_COUNTS: Record<Plan['period'], number> = { month: 30, year: 365 };

export interface FakeBilling extends Billing {
  plans: Plan[];
  /** What the store knows. `restore` and `getEntitlement` return it. */
  entitlement: Entitlement;
  purchaseResult: PurchaseResult;
  /** While false, every call rejects. */
  isStoreReachable: boolean;
  grantEntitlement(period?: Plan['period']): void;
  expireEntitlement(): void;
}

export function createFakeBilling(): FakeBilling {
  function assertStoreReachable(): void {
    if (!fake.isStoreReachable) throw new Error('Injected failure: the store is unreachable');
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertStoreReachable();
    return fake.entitlement;
  }

  const fake: FakeBilling = {
    plans: [
      { id: 'pro.yearly', period: 'year', priceText: '$39.99' },
      { id: 'pro.monthly', period: 'month', priceText: '$5.99' },
    ],
    entitlement: { active: false, expiresAt: null },
    purchaseResult: 'purchased',
    isStoreReachable: true,

    async getPlans() {
      assertStoreReachable();
      return fake.plans;
    },
    async purchase(planId) {
      assertStoreReachable();
      const plan = fake.plans.find(({ id }) => id === planId);
      if (!plan) throw new Error(`Unknown planId "${planId}"`);
      if (fake.purchaseResult === 'purchased') fake.grantEntitlement(plan.period);
      return fake.purchaseResult;
    },
    restore: getEntitlement,
    getEntitlement,

    grantEntitlement(period = 'year') {
      fake.entitlement = { active: true, expiresAt: formatDaysFromNow(PERIOD_DAY_COUNTS[period]) };
    },
    expireEntitlement() {
      fake.entitlement = { active: false, expiresAt: formatDaysFromNow(-1) };
    },
  };
  return fake;
}

function formatDaysFromNow(dayCount: number): string {
  return new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString();
}
