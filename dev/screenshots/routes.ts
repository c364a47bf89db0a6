import { readdirSync } from 'node:fs';
import path from 'node:path';

const ROUTE_DIRECTORY = path.join(__dirname, '../../mobile/src/app');

/** The path pattern of each route file, such as `/doses/[id]`. */
export const ROUTES = readdirSync(ROUTE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx') && !fileName.endsWith('_layout.tsx'))
  .map((fileName) => `/${fileName}`.replace('/(tabs)', '').replace(/(\/index)?\.tsx$/, '') || '/');

/** Matches as the router does: a static route first, then a dynamic one, then the fallback. */
export function findRoute(statePath: string): string {
  const pathname = statePath.replace(/\?.*/, '');
  const matchesPattern = (route: string) =>
    new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname);
  return ROUTES.find((route) => route === pathname) ?? ROUTES.find(matchesPattern) ?? '/+not-found';
}
