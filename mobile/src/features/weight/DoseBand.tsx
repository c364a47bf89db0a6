import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { dateTimeToChartDay } from '@/core/chartSeries';
import type { CompoundCategory } from '@/core/model';
import { listDoseSteps, type DoseMarker } from '@/core/weightChart';
import { ChartLabel, estimateLabelWidth } from '@/design/charts/ChartAxes';
import type { PlotScale } from '@/design/charts/plotScale';
import { useTheme } from '@/design/theme';
import { useI18n } from '@/i18n/useI18n';

interface DoseBandProps {
  /** In time order. */
  markers: DoseMarker[];
  color: CompoundCategory;
  scale: PlotScale;
}

export const DOSE_BAND_HEIGHT = 38;
const DOT_CENTER_Y = 28;
const DOT_RADIUS = { min: 1.5, max: 3.5 };
/** A step starts this far before its first dot, so that the dot is inside it. */
const STEP_PADDING = 8;
const STEP_GAP = 2;

/** A dot for each dose, on one segment per titration step. The latest step is tinted. */
export function DoseBand({ markers, color, scale }: DoseBandProps): ReactElement {
  const { t, formatAmount, formatNumber } = useI18n();
  const { colors } = useTheme();

  if (markers.length === 0) {
    return (
      <View style={[styles.emptyBand, { width: scale.width, backgroundColor: colors.field }]}>
        <ChartLabel>{t('weight.chart.noDoses')}</ChartLabel>
      </View>
    );
  }

  const getMarkerX = ({ takenAt }: DoseMarker) => scale.getX(dateTimeToChartDay(takenAt));
  const dotRadius = Math.max(
    DOT_RADIUS.min,
    Math.min(DOT_RADIUS.max, scale.width / markers.length / 3),
  );
  const steps = listDoseSteps(markers);

  return (
    <View style={[styles.band, { width: scale.width }]}>
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        const left = getMarkerX(step) - STEP_PADDING;
        const right = nextStep ? getMarkerX(nextStep) - STEP_PADDING - STEP_GAP : scale.width;
        const width = Math.max(right - left, 1);
        const fittingLabel = [formatAmount(step.amount, step.unit), formatNumber(step.amount)].find(
          (label) => estimateLabelWidth(label) <= width,
        );
        const backgroundColor = nextStep ? colors.field : `${colors[color]}24`;
        return (
          <View key={index} style={[styles.step, { left, width, backgroundColor }]}>
            {fittingLabel && (
              <ChartLabel color={nextStep ? 'secondaryText' : color} style={styles.label}>
                {fittingLabel}
              </ChartLabel>
            )}
          </View>
        );
      })}
      <View>
        <Svg width={scale.width} height={DOSE_BAND_HEIGHT}>
          {markers.map((marker, index) => (
            <Circle
              key={index}
              testID="doseMarker"
              cx={getMarkerX(marker)}
              cy={DOT_CENTER_Y}
              r={dotRadius}
              fill={colors[color]}
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { height: DOSE_BAND_HEIGHT },
  emptyBand: {
    height: DOSE_BAND_HEIGHT,
    borderRadius: 10,
    alignItems: 'center',
    justifyContent: 'center',
  },
  step: { position: 'absolute', height: DOSE_BAND_HEIGHT, borderRadius: 8 },
  label: { marginLeft: 4, marginTop: 4 },
});
