import Pill from 'lucide-react-native/icons/pill';
import Syringe from 'lucide-react-native/icons/syringe';
import type { ComponentProps, ReactElement } from 'react';
import type { Compound } from '@/core/model';
import { IconTile } from '@/design/IconTile';

interface CompoundIconProps extends Pick<ComponentProps<typeof IconTile>, 'size'> {
  compound: Pick<Compound, 'category' | 'rotationZones'>;
}

/** In the category's color: a syringe, or a capsule for a compound that is not injected. */
export function CompoundIcon({ compound, size }: CompoundIconProps): ReactElement {
  const icon = compound.rotationZones.length > 0 ? Syringe : Pill;
  return <IconTile icon={icon} color={compound.category} size={size} />;
}
