import {screen} from '@testing-library/react-native';
import {renderSignedInApp} from './support/render';
import {pressButton} from './support/userActions';

test.each([
  ['owner', ['Lots', 'Customers', 'Reports', 'Printers', 'Settings', 'Staff']],
  ['staff', ['Lots', 'Customers', 'Printers']],
  ['customer', ['My Lots', 'My Statement']],
] as const)('the %s drawer lists %j', async (role, expectedLabels) => {
  await renderSignedInApp({}, role);

  await pressButton('Open menu');

  const items = await screen.findAllByRole('menuitem');
  expect(items.map(item => item.props.accessibilityLabel)).toEqual(
    expectedLabels,
  );
});
