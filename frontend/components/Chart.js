import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { valueText } from '../utils/columns';
import { Empty } from './Empty';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, space } from './theme';

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.line,
  axis: colors.outline,
  text: colors.text,
  mutedText: colors.muted,
  typography: {
    axisLabelSize: 13,
    fontFamily: Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Arial, sans-serif' }),
  },
};

/** The least top of the axis, so that a chart of zeros has a height and whole-number ticks. */
const LEAST_TOP = 4;

const colorOf = (index) => colors.series[index % colors.series.length];

/**
 * `kind` is `line` or `bar`; `series` are `{ label, values }`, with one value for each of `labels`.
 * `label` says what the chart shows, for screen readers.
 */
export function Chart({ kind = 'line', labels, series, label, stacked, height = 260, empty }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  if (labels.length === 0 || series.length === 0) {
    return <Empty icon="bar-chart-outline" hint={empty ?? t('Nothing was recorded in this period.')} />;
  }

  const data = labels.map((x, at) => ({ x, ...series.map(({ values }) => values[at] ?? 0) }));
  const small = series.every(({ values }) => values.every((value) => !(Math.abs(value) >= LEAST_TOP) && !(value < 0)));
  // One point makes no line.
  const Plot = kind === 'bar' || labels.length === 1 ? BarChart : LineChart;
  return (
    <View testID="chart" onLayout={(event) => setWidth(event.nativeEvent.layout.width)} style={styles.chart}>
      <View style={{ height }}>
        {width > 0 && (
          <View style={StyleSheet.absoluteFill}>
            <Plot
              data={data}
              xKey="x"
              series={series.map((one, index) => ({ yKey: String(index), label: one.label, color: colorOf(index) }))}
              mode={stacked ? 'stacked' : 'grouped'}
              barRadius={stacked ? 0 : 2}
              yDomain={small && !stacked ? [0, LEAST_TOP] : { includeZero: true, nice: true }}
              formatYLabel={(value) => (Number.isInteger(value) ? valueText(value) : '')}
              width={width}
              height={height}
              theme={THEME}
              legend={false}
              showHorizontalGridLines
              accessibilityLabel={label}
            />
          </View>
        )}
      </View>
      <Row gap={space.lg} style={styles.legend}>
        {series.map((one, index) => (
          <Row key={one.label} gap={space.xs}>
            <View style={[styles.swatch, { backgroundColor: colorOf(index) }]} />
            <Text variant="small">{one.label}</Text>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  legend: { justifyContent: 'center', rowGap: space.xs },
  swatch: { width: 14, height: 14, borderRadius: 3 },
});
