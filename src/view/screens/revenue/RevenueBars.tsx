import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, type barDataItem } from 'react-native-gifted-charts';
import { chartGradients, Divider, radius, spacing, Text, useTheme } from '../../../design-system';

const BAR_HEIGHT = 116;
const VALUE_LABEL_HEIGHT = 22;
const VALUE_LABEL_GAP = 2;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_FRACTION = 0.64;

export interface RevenueBar {
  /** The height relative to the tallest bar, from 0 to 1. */
  fraction: number;
  valueLabel: string;
  axisLabel: string;
  /** Read by screen readers. */
  description: string;
  isActive: boolean;
}

function convertToChartItem({ fraction, isActive }: RevenueBar): barDataItem {
  const [gradientColor, frontColor] = isActive ? chartGradients.activeBar : chartGradients.bar;
  return { value: fraction, gradientColor, frontColor };
}

/** The labels are drawn over the chart, so that a screen reader reads each bar as one element with its exact amount. */
export function RevenueBars({ bars }: { bars: RevenueBar[] }): ReactElement {
  const [width, setWidth] = useState(0);
  const activeColor = useTheme().isDark ? 'gold' : 'warning';
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_FRACTION);
  const gap = columnWidth - barWidth;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <View aria-hidden style={[styles.chart, { left: gap / 2 }]}>
        <BarChart
          data={bars.map(convertToChartItem)}
          maxValue={1}
          width={width - gap / 2}
          height={BAR_HEIGHT}
          barWidth={barWidth}
          spacing={gap}
          initialSpacing={0}
          yAxisExtraHeight={VALUE_LABEL_HEIGHT}
          endSpacing={0}
          barBorderTopLeftRadius={radius.badge}
          barBorderTopRightRadius={radius.badge}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          showGradient
          hideRules
          hideYAxisText
          disablePress
          disableScroll
        />
      </View>
      <View style={styles.columns}>
        {bars.map(({ fraction, valueLabel, axisLabel, description, isActive }) => (
          <View key={description} accessible role="img" aria-label={description} style={styles.column}>
            <View style={[styles.valueArea, { paddingBottom: fraction * BAR_HEIGHT + VALUE_LABEL_GAP }]}>
              <Text
                variant="small"
                weight={isActive ? 'bold' : 'semibold'}
                color={isActive ? activeColor : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={1.1}
              >
                {valueLabel}
              </Text>
            </View>
            <Divider />
            <Text
              variant="small"
              weight={isActive ? 'bold' : 'medium'}
              color={isActive ? activeColor : 'textTertiary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={styles.axisLabel}
            >
              {axisLabel}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    pointerEvents: 'none',
    position: 'absolute',
    right: 0,
    top: 0,
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
  valueArea: { height: BAR_HEIGHT + VALUE_LABEL_HEIGHT, justifyContent: 'flex-end' },
  axisLabel: { marginTop: spacing.sm },
});
