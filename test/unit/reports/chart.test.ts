import {listDates} from '../../../src/domain/dates';
import {
  createChartBuckets,
  selectChartInterval,
} from '../../../src/screens/reports/chartData';
import {calculateChartLayout} from '../../../src/screens/reports/chartLayout';

const SMALL_PHONE_WIDTH = 264;

function buildDays(startDate, endDate) {
  return listDates({startDate, endDate}).map(date => ({date, lotCount: 2}));
}

function calculateLayout(barCount) {
  const bar = {value: 31, axisLabel: '28 Dec', description: ''};
  return calculateChartLayout(Array(barCount).fill(bar), SMALL_PHONE_WIDTH);
}

test.each([
  [1, 'day'],
  [31, 'day'],
  [32, 'week'],
  [365, 'month'],
])('%i days get one bar for each %s', (dayCount, interval) => {
  expect(selectChartInterval(dayCount)).toBe(interval);
});

test('a short last week keeps its own dates', () => {
  expect(
    createChartBuckets(buildDays('2027-01-01', '2027-01-09'), 'week'),
  ).toEqual([
    {range: {startDate: '2027-01-01', endDate: '2027-01-07'}, lotCount: 14},
    {range: {startDate: '2027-01-08', endDate: '2027-01-09'}, lotCount: 4},
  ]);
});

test('the same month of two years gets two bars', () => {
  expect(
    createChartBuckets(buildDays('2026-01-10', '2027-01-09'), 'month'),
  ).toHaveLength(13);
});

test('a week’s bars carry their values', () => {
  expect(calculateLayout(7)).toMatchObject({hasValueLabels: true, ticks: []});
});

test('a month’s bars get an axis with round values', () => {
  expect(calculateLayout(30)).toMatchObject({
    hasValueLabels: false,
    ticks: [0, 20, 40],
  });
});

test('a touch beside the bars selects the nearest one', () => {
  const {getIndexAt} = calculateLayout(30);

  expect([getIndexAt(0), getIndexAt(SMALL_PHONE_WIDTH + 5)]).toEqual([0, 29]);
});
