import { disconnectedBilling } from './disconnectedBilling';

it('lists no plans', async () => {
  expect(await disconnectedBilling.getPlans()).toEqual([]);
});

it('never grants Pro', async () => {
  expect(await disconnectedBilling.purchase('pro.yearly')).toBe('refused');
  expect(await disconnectedBilling.restore()).toMatchObject({ active: false });
  expect(await disconnectedBilling.getEntitlement()).toMatchObject({ active: false });
});
