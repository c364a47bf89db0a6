import Milk from 'lucide-react-native/icons/milk';
import type { ComponentProps, ReactElement } from 'react';
import { IconTile } from '@/design/IconTile';

export function VialIcon(props: Omit<ComponentProps<typeof IconTile>, 'icon'>): ReactElement {
  return <IconTile icon={Milk} {...props} />;
}
