import type { ReactNode } from 'react';
import { App } from '@/App';
import { createDevServices } from './createDevServices';

export function DevApp(): ReactNode {
  return <App createServices={createDevServices} />;
}
