import { findRoute, ROUTES } from './routes';
import { SCREEN_STATES } from './screenStates';

test('every route has a state', () => {
  const coveredRoutes = SCREEN_STATES.map((state) => findRoute(state.path));

  expect(ROUTES.filter((route) => !coveredRoutes.includes(route))).toEqual([]);
});

test('state names are unique', () => {
  const names = SCREEN_STATES.map((state) => state.name);

  expect(names).toEqual([...new Set(names)]);
});
