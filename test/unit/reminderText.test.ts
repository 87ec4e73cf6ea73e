import {i18n} from '../../src/i18n';
import {buildReminderText} from '../../src/services/reminderText';
import {buildCustomer, buildFacility} from '../support/entityBuilders';

test('a reminder uses the customer’s language, not the app’s', () => {
  i18n.addResource('ml', 'customers', 'reminder.text', 'ബാക്കി {{amount}}');
  const customer = buildCustomer({language: 'ml'});

  expect(buildReminderText(customer, buildFacility(), 35_000)).toBe(
    'ബാക്കി ₹350.00',
  );
});
