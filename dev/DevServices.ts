import type { Services } from '@/services/Services';
import type { FakeNotifications } from './fakes/createFakeNotifications';
import type { FakeServices } from './fakes/createFakeServices';

/** What the dev entry hands to `App`, typed with the controls that the dev menu uses. */
export interface DevServices
  extends
    Omit<Services, 'billing' | 'insights' | 'health'>,
    Pick<FakeServices, 'billing' | 'insights' | 'health'> {
  notifications: Services['notifications'] & Pick<FakeNotifications, 'listPending' | 'tap'>;
  /** Absent on a phone, which keeps the real services. */
  browserFakes?: Pick<FakeServices, 'notifications' | 'connectivity' | 'authenticator'>;
}
