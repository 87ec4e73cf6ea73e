import {Fragment, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Line, Rect} from 'react-native-svg';
import {Text, type TextProps} from '../../components';
import {makeStyles, useColors} from '../../theme';
import {
  calculateChartLayout,
  LABEL_HEIGHT,
  PLOT_HEIGHT,
  type ChartBar,
  type ChartLayout,
} from './chartLayout';

const MAX_BAR_RADIUS = 4;
const AXIS_LABEL_TOP = PLOT_HEIGHT + 5;

interface BarChartProps {
  bars: ChartBar[];
  selectedIndex: number;
  onSelect(index: number): void;
}

function ChartLabel({style, ...textProps}: TextProps) {
  const styles = useStyles();
  return (
    <Text
      variant="small"
      color="secondaryText"
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={[styles.label, style]}
      {...textProps}
    />
  );
}

/** Native text, so that labels have the app's font and its Malayalam and Tamil shaping. */
function ChartLabels({bars, layout}: {bars: ChartBar[]; layout: ChartLayout}) {
  const getColumnStyle = (index: number, width: number) => ({
    left: layout.getCenterX(index) - width / 2,
    width,
  });
  return (
    <>
      {layout.ticks.map(tick => (
        <ChartLabel
          key={tick}
          style={{top: layout.getTickY(tick) - LABEL_HEIGHT / 2}}>
          {tick}
        </ChartLabel>
      ))}
      {bars.map(({value, axisLabel}, index) => (
        <Fragment key={index}>
          {layout.hasValueLabels && (
            <ChartLabel
              style={[
                getColumnStyle(index, layout.slotWidth),
                {top: PLOT_HEIGHT - layout.getBarHeight(value) - LABEL_HEIGHT},
              ]}>
              {value}
            </ChartLabel>
          )}
          {layout.hasAxisLabel(index) && (
            <ChartLabel
              style={[
                getColumnStyle(index, layout.axisSlotWidth),
                {top: AXIS_LABEL_TOP},
              ]}>
              {axisLabel}
            </ChartLabel>
          )}
        </Fragment>
      ))}
    </>
  );
}

/** A touch anywhere selects the nearest bar. A screen reader reads each bar's description. */
export function BarChart({bars, selectedIndex, onSelect}: BarChartProps) {
  const styles = useStyles();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const layout = calculateChartLayout(bars, width);

  function selectTouchedBar({nativeEvent}: GestureResponderEvent) {
    onSelect(layout.getIndexAt(nativeEvent.locationX));
  }

  function getBarColor({value}: ChartBar, index: number): string {
    if (index === selectedIndex) {
      return colors.primary;
    }
    return value === 0 ? colors.border : colors.primaryMuted;
  }

  return (
    <View
      style={[styles.chart, {paddingLeft: layout.plotLeft}]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={selectTouchedBar}
      onResponderRelease={selectTouchedBar}>
      {width > 0 && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={width} height={PLOT_HEIGHT + 1}>
            {layout.ticks.map(tick => (
              <Line
                key={tick}
                x1={layout.plotLeft}
                x2={width}
                y1={layout.getTickY(tick)}
                y2={layout.getTickY(tick)}
                stroke={colors.border}
              />
            ))}
            {bars.map((bar, index) => (
              <Rect
                key={index}
                x={layout.getCenterX(index) - layout.barWidth / 2}
                y={PLOT_HEIGHT - layout.getBarHeight(bar.value)}
                width={layout.barWidth}
                height={layout.getBarHeight(bar.value)}
                rx={Math.min(MAX_BAR_RADIUS, layout.barWidth / 3)}
                fill={getBarColor(bar, index)}
              />
            ))}
          </Svg>
          <ChartLabels bars={bars} layout={layout} />
        </View>
      )}
      {bars.map(({description}, index) => (
        <View
          key={index}
          accessible
          role="img"
          aria-label={description}
          style={styles.column}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles({
  chart: {
    flexDirection: 'row',
    height: AXIS_LABEL_TOP + LABEL_HEIGHT,
    // Makes `locationX` relative to the chart and not to the touched child.
    pointerEvents: 'box-only',
  },
  column: {flex: 1},
  label: {position: 'absolute', lineHeight: LABEL_HEIGHT},
});
