import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { Row } from '../Layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { getZonePaint, type ZoneState } from './zonePaint';

interface ZoneLegendProps {
  entries: { label: string; state: ZoneState }[];
}

/** Hidden from screen readers, because each zone's own label states the same. */
export function ZoneLegend({ entries }: ZoneLegendProps): ReactElement {
  const theme = useTheme();
  return (
    <Row aria-hidden justify="center" wrap>
      {entries.map(({ label, state }) => (
        <Row key={label} gap="xs">
          <Svg width={16} height={16}>
            <Rect x={2} y={2} width={12} height={12} rx={4.5} {...getZonePaint(state, theme)} />
          </Svg>
          <Text variant="caption" color="secondaryText">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
