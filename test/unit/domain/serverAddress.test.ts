import {parseServerAddress} from '../../../src/domain/serverAddress';

test.each([
  [' Elakka.Example.com/ ', 'https://elakka.example.com'],
  ['HTTPS://example.com:8443/Api/', 'https://example.com:8443/Api'],
  ['192.168.1.20:8000', 'http://192.168.1.20:8000'],
  ['http://localhost:8000', 'http://localhost:8000'],
])('normalizes %j to %s', (text, value) => {
  expect(parseServerAddress(text)).toEqual({value});
});

test.each([
  '',
  'my server',
  'ftp://example.com',
  'example.com:70000',
  'https://user@example.com',
])('refuses %j', text => {
  expect(parseServerAddress(text)).toEqual({error: 'serverAddressInvalid'});
});

test.each(['http://example.com', 'http://10.0.0.1.example.com'])(
  'refuses plain HTTP to the public host of %s',
  text => {
    expect(parseServerAddress(text)).toEqual({error: 'serverAddressInsecure'});
  },
);
