import {buildReminderText} from '../../src/services/reminderText';
import {buildCustomer, buildFacility} from '../support/entityBuilders';

test('a reminder uses the customer’s language, not the app’s', () => {
  const customer = buildCustomer({language: 'ml'});

  expect(buildReminderText(customer, buildFacility(), 35_000)).toContain(
    'താങ്കൾ ₹350.00 അടയ്ക്കാനുണ്ട്',
  );
});
