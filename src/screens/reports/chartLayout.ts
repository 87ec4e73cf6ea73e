export const PLOT_HEIGHT = 108;
export const LABEL_HEIGHT = 20;
const MAX_BAR_HEIGHT = PLOT_HEIGHT - LABEL_HEIGHT;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_FRACTION = 0.62;
// Estimates for 12-point text, because labels are positioned before they are measured.
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 6;

export interface ChartBar {
  value: number;
  axisLabel: string;
  /** The period and the value in words. */
  description: string;
}

function estimateLabelWidth(labels: string[]): number {
  const characterCount = Math.max(...labels.map(label => label.length));
  return characterCount * CHARACTER_WIDTH + LABEL_GAP;
}

/** Rounds up to one significant digit: 15.5 gives 20. */
function roundUpTickInterval(value: number): number {
  const magnitude = 10 ** Math.max(0, Math.floor(Math.log10(value)));
  return Math.ceil(value / magnitude) * magnitude;
}

/** Bars that are wide enough carry their values; narrower ones get a value axis. */
export function calculateChartLayout(bars: ChartBar[], width: number) {
  const maxValue = Math.max(1, ...bars.map(bar => bar.value));
  const hasValueLabels =
    width / bars.length >= estimateLabelWidth([String(maxValue)]);
  const tickInterval = roundUpTickInterval(maxValue / 2);
  const ticks = hasValueLabels ? [] : [0, tickInterval, tickInterval * 2];
  const scaleMaximum = Math.max(maxValue, ...ticks);
  const plotLeft = hasValueLabels ? 0 : estimateLabelWidth(ticks.map(String));
  const slotWidth = Math.max(1, (width - plotLeft) / bars.length);
  const axisLabelWidth = estimateLabelWidth(bars.map(bar => bar.axisLabel));
  const axisLabelStep = Math.ceil(axisLabelWidth / slotWidth);
  const getCenterX = (index: number) => plotLeft + (index + 0.5) * slotWidth;
  const getHeight = (value: number) => (value / scaleMaximum) * MAX_BAR_HEIGHT;

  return {
    hasValueLabels,
    ticks,
    plotLeft,
    slotWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION),
    axisSlotWidth: axisLabelStep * slotWidth,
    getCenterX,
    getTickY: (value: number) => PLOT_HEIGHT - getHeight(value),
    getBarHeight: (value: number) => Math.max(MIN_BAR_HEIGHT, getHeight(value)),
    getIndexAt: (x: number) =>
      Math.min(
        bars.length - 1,
        Math.max(0, Math.floor((x - plotLeft) / slotWidth)),
      ),
    hasAxisLabel: (index: number) =>
      index % axisLabelStep === 0 &&
      getCenterX(index) + axisLabelWidth / 2 <= width + LABEL_GAP,
  };
}

export type ChartLayout = ReturnType<typeof calculateChartLayout>;
