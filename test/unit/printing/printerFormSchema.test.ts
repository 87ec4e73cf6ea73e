import {i18n} from '../../../src/i18n';
import {
  createPrinterFormSchema,
  getInitialValues,
} from '../../../src/screens/printers/printerFormSchema';

function parseForm(values) {
  const schema = createPrinterFormSchema(i18n.getFixedT('en', 'printing'));
  return schema.safeParse({
    ...getInitialValues(undefined, 'id'),
    address: '127.0.0.10',
    ...values,
  });
}

function listInvalidFields(values) {
  return parseForm(values).error?.issues.flatMap(issue => issue.path);
}

describe('the printer form', () => {
  test.each([
    ' 127.0.0.10 ',
    '127.000.000.010',
    '127,0,0,10',
    '127. 0. 0. 10',
    '൧൨൭.൦.൦.൧൦',
  ])('reads the address %j as 127.0.0.10', address => {
    expect(parseForm({address}).data).toMatchObject({
      address: '127.0.0.10',
      port: 9100,
    });
  });

  test.each(['', '127.0.0', '127.0.0.256', 'printer', '127.0.0.1:0'])(
    'refuses the address %j',
    address => {
      expect(listInvalidFields({address})).toEqual(['address']);
    },
  );

  test.each(['0', '65536', '91.5', '1e3'])('refuses the port %j', port => {
    expect(listInvalidFields({port})).toEqual(['port']);
  });

  test('uses port 9100 when the port is blank', () => {
    expect(parseForm({port: ' '}).data).toMatchObject({port: 9100});
  });

  test('takes the port from the end of the address', () => {
    expect(parseForm({address: '127.0.0.1:9101'}).data).toMatchObject({
      address: '127.0.0.1',
      port: 9101,
    });
  });

  test('refuses two different typed ports', () => {
    expect(
      listInvalidFields({address: '127.0.0.1:9101', port: '9102'}),
    ).toEqual(['port']);
  });

  test('requires a device for a Bluetooth printer', () => {
    expect(listInvalidFields({kind: 'bluetooth'})).toEqual(['device']);
  });

  test('names an unnamed printer after its connection', () => {
    expect(parseForm({name: ' '}).data).toMatchObject({name: 'Wi-Fi printer'});
  });
});
