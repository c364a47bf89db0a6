export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** Formatted by the store, in the user's currency. */
  priceText: string;
}

export interface Entitlement {
  active: boolean;
  /** ISO 8601, or `null` when the entitlement is inactive or does not expire. */
  expiresAt: string | null;
}

export type PurchaseResult = 'purchased' | 'cancelled' | 'refused';

/** Every call rejects when the store cannot be reached. */
export interface Billing {
  /** Empty when no store is connected. */
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
