import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { SiteZone } from '@/core/siteZones';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createThemedStyles, useTheme } from '../theme';
import { radius, spacing } from '../tokens';
import { BodyFigure } from './BodyFigure';
import { BODY_SIZE, listViewZones, ZONE_GEOMETRY, type BodyView } from './bodyGeometry';
import { getAgeLabelColor, getZonePaint, type ZoneState } from './zonePaint';

export interface BodyMapZone extends ZoneState {
  accessibilityLabel: string;
  /** The short form of `ageDays`, drawn on the zone. */
  ageLabel?: string;
}

interface BodyMapProps {
  view: BodyView;
  /** `checkbox` when several zones can be selected. */
  zoneRole: 'radio' | 'checkbox';
  accessibilityLabel: string;
  sideLabels: { left: string; right: string };
  getZone: (zone: SiteZone) => BodyMapZone;
  onPressZone: (zone: SiteZone) => void;
}

/** Always drawn at full size, where each zone's target is at least 44 points. */
export function BodyMap({
  view,
  zoneRole,
  accessibilityLabel,
  sideLabels,
  getZone,
  onPressZone,
}: BodyMapProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  return (
    <View
      role={zoneRole === 'radio' ? 'radiogroup' : 'group'}
      accessibilityLabel={accessibilityLabel}
      style={styles.map}
    >
      <View aria-hidden>
        <BodyFigure
          view={view}
          width={BODY_SIZE.width}
          getZonePaint={(zone) => getZonePaint(getZone(zone), theme)}
        />
        <View style={styles.sideLabels}>
          {[sideLabels.left, sideLabels.right].map((label) => (
            <Text
              key={label}
              variant="captionStrong"
              color="secondaryText"
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
      {listViewZones(view).map((zone) => (
        <ZoneButton
          key={zone}
          zone={zone}
          role={zoneRole}
          state={getZone(zone)}
          onPress={() => onPressZone(zone)}
        />
      ))}
    </View>
  );
}

interface ZoneButtonProps {
  zone: SiteZone;
  role: BodyMapProps['zoneRole'];
  state: BodyMapZone;
  onPress: () => void;
}

const MARK_SIZE = 40;
/** A full-size mark would overflow these zones. */
const NARROW_ZONE_PATTERN = /Deltoid|UpperArm|Hip/;

function ZoneButton({ zone, role, state, onPress }: ZoneButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const { hitRect, center } = ZONE_GEOMETRY[zone];
  const { x, y, width, height } = hitRect;
  const { ageDays, ageLabel, isSelected = false } = state;
  const isNarrow = NARROW_ZONE_PATTERN.test(zone);
  const markPosition = { left: center.x - x - MARK_SIZE / 2, top: center.y - y - MARK_SIZE / 2 };

  return (
    <Pressable
      role={role}
      accessibilityLabel={state.accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [
        styles.target,
        { left: x, top: y, width, height },
        pressed && styles.pressedTarget,
      ]}
    >
      <View aria-hidden style={[styles.mark, markPosition]}>
        {ageDays === undefined ? (
          isSelected && <Icon icon={Check} color="onAccent" size={isNarrow ? 14 : 20} />
        ) : (
          <Text
            variant={isNarrow ? 'micro' : 'captionStrong'}
            color={getAgeLabelColor(ageDays, theme)}
            maxFontSizeMultiplier={1.2}
          >
            {ageLabel}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  map: { ...BODY_SIZE, alignSelf: 'center' },
  sideLabels: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  target: { position: 'absolute', borderRadius: radius.field },
  pressedTarget: { backgroundColor: `${colors.accent}29` },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
