import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { colors, opacities, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import type { DateInput } from '@/lib/date-format';

import { Row } from './row';
import { Text } from './text';

interface LineChartProps {
  /** Summarises the trend for screen readers. */
  accessibilityLabel: string;
  /** In chronological order. */
  points: readonly { date: DateInput; value: number }[];
  formatValue: (value: number) => string;
  /** Drawn as a dashed line, for example the recommended price. */
  referenceValue?: number | null;
}

const PLOT_HEIGHT = 112;
const PLOT_INSET = 9;

/** Maps the range of `values` onto `start`..`end`; a constant series maps to the middle. */
function createScale(values: number[], start: number, end: number) {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return (value: number) => start + (range === 0 ? 0.5 : (value - min) / range) * (end - start);
}

export function LineChart({
  accessibilityLabel,
  points,
  formatValue,
  referenceValue = null,
}: LineChartProps) {
  const { formatDate } = useFormat();
  const [width, setWidth] = useState(0);
  const series = points.map(({ date, value }) => ({ time: new Date(date).getTime(), value }));
  const first = series[0];
  const last = series[series.length - 1];
  if (!first || !last) return null;

  const values = series.map(({ value }) => value).concat(referenceValue ?? []);
  const axisValues = [...new Set([Math.max(...values), Math.min(...values)])];
  const axisDates = [...new Set([formatDate(first.time), formatDate(last.time)])];
  const scaleX = createScale([first.time, last.time], PLOT_INSET, width - PLOT_INSET);
  const scaleY = createScale(values, PLOT_HEIGHT - PLOT_INSET, PLOT_INSET);
  const linePath = `M${series.map(({ time, value }) => `${scaleX(time)} ${scaleY(value)}`).join('L')}`;
  const areaPath = `${linePath}V${PLOT_HEIGHT}H${scaleX(first.time)}Z`;
  const getRuleProps = (value: number) => ({ x2: width, y1: scaleY(value), y2: scaleY(value) });

  return (
    <Row accessible role="img" aria-label={accessibilityLabel} align="flex-start">
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT} fill="none">
          {axisValues.map((value) => (
            <Line key={value} {...getRuleProps(value)} stroke={colors.border} />
          ))}
          {referenceValue !== null && (
            <Line {...getRuleProps(referenceValue)} stroke={colors.success} strokeDasharray="4 4" />
          )}
          <Path d={areaPath} fill={colors.accent} fillOpacity={opacities.fill} />
          <Path d={linePath} stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
          <Circle cx={scaleX(last.time)} cy={scaleY(last.value)} r={4} fill={colors.accent} />
        </Svg>
        <Row justify={axisDates.length > 1 ? 'space-between' : 'center'}>
          {axisDates.map((date) => (
            <Text key={date} variant="caption">
              {date}
            </Text>
          ))}
        </Row>
      </View>
      <View style={[styles.axis, axisValues.length === 1 && styles.centeredAxis]}>
        {axisValues.map((value) => (
          <Text key={value} variant="caption">
            {formatValue(value)}
          </Text>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, gap: spacing.xxs },
  axis: { height: PLOT_HEIGHT, alignItems: 'flex-end', justifyContent: 'space-between' },
  centeredAxis: { justifyContent: 'center' },
});
