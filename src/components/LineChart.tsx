import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  G,
  Line,
  Path,
  Text as SvgText,
  type PathProps,
} from 'react-native-svg';
import { FONTS, type ColorName, type Theme } from '../theme/theme';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

const PLOT_HEIGHT = 128;
const MARGIN = { left: 38, right: 6, top: 10, bottom: 24 };
const X_LABEL_ANCHORS = ['start', 'middle', 'end'] as const;

export interface PlotSize {
  width: number;
  height: number;
}

export interface ChartSeries {
  key: string;
  color: ColorName;
  dashArray: number[];
  buildPath(plot: PlotSize): string;
}

interface LineChartProps {
  /** The text alternative. */
  description: string;
  /** Evenly spaced values from the bottom of the plot to its top. */
  ticks: number[];
  /** At the start, the middle and the end of the horizontal axis. */
  xLabels: [string, string, string];
  series: ChartSeries[];
}

export function LineChart({
  description,
  ticks,
  xLabels,
  series,
}: LineChartProps): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const plot = {
    width: Math.max(width - MARGIN.left - MARGIN.right, 0),
    height: PLOT_HEIGHT,
  };
  const labelProps = {
    fill: colors.foregroundMuted,
    fontFamily: FONTS.regular,
    fontSize: 11,
  };
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={MARGIN.top + PLOT_HEIGHT + MARGIN.bottom}>
        <G transform={`translate(${MARGIN.left} ${MARGIN.top})`}>
          {ticks.map((tick, index) => {
            const y = PLOT_HEIGHT * (1 - index / (ticks.length - 1));
            return (
              <G key={tick}>
                <Line
                  x1={0}
                  x2={plot.width}
                  y1={y}
                  y2={y}
                  stroke={colors.outline}
                />
                <SvgText {...labelProps} x={-8} y={y + 4} textAnchor="end">
                  {String(tick)}
                </SvgText>
              </G>
            );
          })}
          {X_LABEL_ANCHORS.map((anchor, index) => (
            <SvgText
              {...labelProps}
              key={anchor}
              x={(plot.width * index) / 2}
              y={PLOT_HEIGHT + 18}
              textAnchor={anchor}
            >
              {xLabels[index]}
            </SvgText>
          ))}
          {series.map(line => (
            <Path
              key={line.key}
              d={line.buildPath(plot)}
              {...getStrokeProps(line, colors)}
            />
          ))}
        </G>
      </Svg>
    </View>
  );
}

type LineStyle = Pick<ChartSeries, 'color' | 'dashArray'>;

function getStrokeProps(
  { color, dashArray }: LineStyle,
  colors: Theme['colors'],
): PathProps {
  return {
    fill: 'none',
    stroke: colors[color],
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    strokeDasharray: dashArray.length > 0 ? dashArray : undefined,
  };
}

/** A sample of a series' line, with its name. */
export function LegendItem({
  label,
  ...lineStyle
}: LineStyle & { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.legendItem}>
      <Svg width={22} height={4}>
        <Path d="M1.5 2H20.5" {...getStrokeProps(lineStyle, colors)} />
      </Svg>
      <AppText variant="strong" color={lineStyle.color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legendItem: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
