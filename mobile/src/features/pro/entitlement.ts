import { toRecordedDateTime } from '@/core/calendar';
import { hasProAccess } from '@/core/proAccess';
import type { Database } from '@/db/database';
import { updateSettings } from '@/db/settings';
import { logError } from '@/features/common/logError';
import type { Billing, Entitlement } from '@/services/billing/Billing';

interface EntitlementServices {
  database: Database;
  billing: Billing;
}

/** `unconfirmed` means that the store took the purchase but has not reported Pro yet. */
export type PurchaseOutcome = 'purchased' | 'unconfirmed' | 'cancelled' | 'refused';

/** Returns whether `entitlement` gives Pro now. */
function cacheEntitlement(database: Database, { active, expiresAt }: Entitlement): boolean {
  const cache = {
    isPro: active,
    proExpiresAt: expiresAt === null ? null : toRecordedDateTime(new Date(expiresAt)),
  };
  updateSettings(database, cache);
  return hasProAccess(cache, new Date());
}

/** Resolves with whether the user has Pro. A failed store call rejects and keeps the cache. */
export async function refreshEntitlement({
  database,
  billing,
}: EntitlementServices): Promise<boolean> {
  return cacheEntitlement(database, await billing.getEntitlement());
}

/** Resolves with whether the user has Pro. A failed store call rejects and keeps the cache. */
export async function restorePurchases({
  database,
  billing,
}: EntitlementServices): Promise<boolean> {
  return cacheEntitlement(database, await billing.restore());
}

export async function purchasePlan(
  services: EntitlementServices,
  planId: string,
): Promise<PurchaseOutcome> {
  const result = await services.billing.purchase(planId);
  if (result !== 'purchased') return result;
  // The user has paid by now, so a failed refresh must not be reported as a failed purchase.
  try {
    return (await refreshEntitlement(services)) ? 'purchased' : 'unconfirmed';
  } catch (error) {
    logError(error);
    return 'unconfirmed';
  }
}
