import { useEffect } from 'react';
import { useOnForeground } from '@/features/common/useOnForeground';
import { refreshEntitlement } from './entitlement';
import { useStoreMutation } from './entitlementHooks';

/** Asks the store at launch and on foreground, because a plan can renew while the app is open. */
export function EntitlementRefresh(): null {
  const { mutate: refresh } = useStoreMutation(refreshEntitlement);
  useEffect(() => refresh(), [refresh]);
  useOnForeground(() => refresh());
  return null;
}
