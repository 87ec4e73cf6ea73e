import {act, screen} from '@testing-library/react-native';
import {DateRangePicker, Text} from '../../src/components';
import {useDateRange} from '../../src/hooks/useDateRange';
import {parseLocalTime} from '../support/entityBuilders';
import {renderInFacility} from './support/render';
import {pressButton, pressControl} from './support/userActions';

// The clock of the screen tests starts on 8 January 2027.
function RangeView() {
  const state = useDateRange('today');
  return (
    <>
      <DateRangePicker {...state} />
      <Text>{`${state.range.startDate} to ${state.range.endDate}`}</Text>
    </>
  );
}

test('a custom range accepts its days in either order', async () => {
  await renderInFacility(<RangeView />);
  await pressControl('radio', 'Custom');

  await pressButton('6 Jan 2027');
  await pressButton('2 Jan 2027');
  await pressButton('Use these dates');

  expect(screen.getByText('2027-01-02 to 2027-01-06')).toBeOnTheScreen();
});

test('a future day cannot be chosen', async () => {
  await renderInFacility(<RangeView />);

  await pressControl('radio', 'Custom');

  expect(screen.getByRole('button', {name: '9 Jan 2027'})).toBeDisabled();
});

test('Today moves on when the app resumes on the next day', async () => {
  const {platform} = await renderInFacility(<RangeView />);
  await act(async () => platform.device.setForeground(false));

  jest.setSystemTime(parseLocalTime('2027-01-09 00:10'));
  await act(async () => platform.device.setForeground(true));

  expect(screen.getByText('2027-01-09 to 2027-01-09')).toBeOnTheScreen();
});
