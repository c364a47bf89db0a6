import { getHistoryStartDate, hasProAccess } from './proAccess';

const entitlement = { isPro: true, proExpiresAt: '2027-02-01T12:00:00+01:00' };

test('Pro holds until the instant before proExpiresAt', () => {
  expect(hasProAccess(entitlement, new Date('2027-02-01T10:59:59Z'))).toBe(true);
});

test('Pro ends at proExpiresAt', () => {
  expect(hasProAccess(entitlement, new Date('2027-02-01T11:00:00Z'))).toBe(false);
});

test('free history is today and the 29 days before', () => {
  expect(getHistoryStartDate(false, '2027-01-11')).toBe('2026-12-13');
});

test('Pro history has no start date', () => {
  expect(getHistoryStartDate(true, '2027-01-11')).toBeNull();
});
