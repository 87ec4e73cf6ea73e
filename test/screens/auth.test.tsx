import {act, screen} from '@testing-library/react-native';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {renderApp} from './support/render';
import {
  buildErrorResponse,
  listRequestBodies,
  stubServer,
} from './support/stubServer';
import {fillField, pressButton, pressControl} from './support/userActions';

const CODE_RESPONSE = {
  status: 200,
  body: {expiresInSeconds: 600, resendAfterSeconds: 60},
};
const NEW_OWNER_RESPONSE = {
  status: 200,
  body: {token: 'token', member: null, memberships: [], deviceSuffix: null},
};

async function renderSignIn(responsesByPath = {}) {
  const {platform} = await renderApp();
  stubServer(platform, {'/auth/code': CODE_RESPONSE, ...responsesByPath});
  return platform;
}

async function submitPhone(text = '90000 00101') {
  await fillField('Phone number', text);
  await pressButton('Send code');
}

async function saveServerAddress(text: string) {
  await pressButton('Server address');
  await fillField('Address', text);
  await pressButton('Save');
}

describe('the phone step', () => {
  test('refuses an incomplete number beside the field', async () => {
    await renderSignIn();

    await submitPhone('90000');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /doesn’t look right/,
    );
  });

  test('applies the chosen country code', async () => {
    const platform = await renderSignIn();
    await pressButton('Country code: +91');
    await pressControl('radio', /Sri Lanka/);

    await submitPhone('071 234 5678');

    expect(listRequestBodies(platform, '/auth/code')).toEqual([
      {phone: '+94712345678'},
    ]);
  });

  test('names the server that it cannot reach', async () => {
    await renderSignIn({'/auth/code': undefined});

    await submitPhone();

    expect(
      await screen.findByText(/Can’t reach https:\/\/elakka.test/),
    ).toBeOnTheScreen();
  });
});

describe('the server address', () => {
  test('is used for the next request once changed', async () => {
    const platform = await renderSignIn();
    await saveServerAddress('dryers.test');

    await submitPhone();

    expect(platform.network.requests[0]?.baseURL).toBe('https://dryers.test');
  });

  test('cannot be plain HTTP in a release build', async () => {
    await renderApp(createFakePlatform({allowsPlainHttp: false}));

    await saveServerAddress('http://127.0.0.1:8000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/not secure/);
  });

  test('is asked for when the build has none', async () => {
    await renderApp(createFakePlatform({defaultServerUrl: ''}));

    await submitPhone();

    expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
  });
});

describe('the code step', () => {
  test('submits the code in a pasted SMS without a tap', async () => {
    const platform = await renderSignIn();
    await submitPhone();

    await fillField('6-digit code', 'Valid for 10 minutes: 482913');

    expect(listRequestBodies(platform, '/auth/verify')).toMatchObject([
      {otpCode: '482913'},
    ]);
  });

  test('clears a wrong code', async () => {
    await renderSignIn({
      '/auth/verify': buildErrorResponse(400, 'otp_incorrect'),
    });
    await submitPhone();

    await fillField('6-digit code', '111111');
    await screen.findByText(/That code is not right/);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('keeps the code after a network failure', async () => {
    await renderSignIn();
    await submitPhone();

    await fillField('6-digit code', '482913');
    await screen.findByText(/No connection/);

    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('482913');
  });

  test('offers a new code only after the countdown', async () => {
    await renderSignIn();
    await submitPhone();
    await screen.findByText('You can ask for a new code in 60 s');

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(
      screen.getByRole('button', {name: 'Send a new code'}),
    ).toBeOnTheScreen();
  });
});

describe('Create Facility', () => {
  async function submitFacility() {
    const platform = await renderSignIn({'/auth/verify': NEW_OWNER_RESPONSE});
    await pressButton('Set up a new facility');
    await submitPhone();
    await fillField('6-digit code', '482913');
    await fillField('Facility name', ' Green Valley Dryers ');
    await fillField('Place', 'Vandanmedu');
    await fillField('Your name', 'Latha');
    await fillField('Drying rate', '11,5');
    await pressButton('Create facility');
    await screen.findByText(/No connection/);
    return platform;
  }

  test('sends the parsed fields', async () => {
    const platform = await submitFacility();

    expect(listRequestBodies(platform, '/facilities')).toEqual([
      {
        name: 'Green Valley Dryers',
        place: 'Vandanmedu',
        ownerName: 'Latha',
        ratePerKg: '11.50',
        currency: 'INR',
      },
    ]);
  });

  test('keeps the typed text after a failed request', async () => {
    await submitFacility();

    expect(screen.getByLabelText('Place')).toHaveDisplayValue('Vandanmedu');
  });
});
