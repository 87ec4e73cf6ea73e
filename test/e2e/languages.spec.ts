import type {Page} from '@playwright/test';
import {listGatewayMessages} from '../support/devServer';
import {openAccountScreen} from './support/accountActions';
import {addDebtor, openCustomer} from './support/customerActions';
import {expect, test} from './support/fixtures';
import {advanceLot, openLot} from './support/lotActions';
import {getButton, waitForSheetsToClose} from './support/pageActions';

const LANGUAGE_CASES = [
  {
    language: 'ml',
    languageName: 'മലയാളം',
    expected: {
      sendCodeLabel: 'OTP അയയ്ക്കുക',
      accountTitle: 'അക്കൗണ്ട്',
      lotsTitle: 'ലോട്ടുകൾ',
      readyMessage: /^നമസ്കാരം Ravi T\..*തയ്യാറാണ്.*ഉണക്കത്തൂക്കം 52 കിലോ/,
      reminder: /^നമസ്കാരം Ravi T\..*₹1,000\.00 അടയ്ക്കാനുണ്ട്/,
    },
  },
  {
    language: 'ta',
    languageName: 'தமிழ்',
    expected: {
      sendCodeLabel: 'OTP அனுப்பு',
      accountTitle: 'அக்கவுண்ட்',
      lotsTitle: 'லாட்கள்',
      readyMessage: /^வணக்கம் Ravi T\..*தயார்.*உலர் எடை 52 கிலோ/,
      reminder: /^வணக்கம் Ravi T\..*செலுத்த வேண்டிய பாக்கி ₹1,000\.00/,
    },
  },
] as const;

async function chooseLanguage(page: Page, languageName: string) {
  await page.getByRole('button', {name: /^Language.*English/}).click();
  await page.getByRole('radio', {name: languageName}).click();
  await waitForSheetsToClose(page);
}

for (const {language, languageName, expected} of LANGUAGE_CASES) {
  test.describe(`${language} chosen on sign-in`, () => {
    test.beforeEach(({device}) => chooseLanguage(device.page, languageName));

    test('applies at once and after a restart', async ({page, device}) => {
      await expect(getButton(page, expected.sendCodeLabel)).toBeVisible();

      await device.restartApp();

      await expect(getButton(page, expected.sendCodeLabel)).toBeVisible();
    });

    test('applies after signing in', async ({page, device, facility}) => {
      await device.signIn(facility.owner);

      await expect(
        page.getByRole('heading', {name: expected.lotsTitle, exact: true}),
      ).toBeVisible();
    });
  });

  test(`${language} chosen in Account applies at once and after a restart`, async ({
    page,
    device,
    facility,
  }) => {
    await device.signIn(facility.owner);
    await openAccountScreen(device);
    await chooseLanguage(page, languageName);
    await expect(
      page.getByRole('heading', {name: expected.accountTitle}),
    ).toBeVisible();

    await device.restartApp();

    await expect(
      page.getByRole('heading', {name: expected.lotsTitle, exact: true}),
    ).toBeVisible();
  });

  test.describe(`with the app in English, a customer with language ${language}`, () => {
    test('gets a stage message in that language', async ({
      page,
      device,
      facility,
      serverUrl,
    }) => {
      const {phone, lot} = await addDebtor(facility, {language});
      await openLot(device, facility.owner, lot);

      await advanceLot(page, 'Ready');

      await expect
        .poll(() => listGatewayMessages(serverUrl, phone!))
        .toContainEqual(
          expect.objectContaining({
            text: expect.stringMatching(expected.readyMessage),
          }),
        );
    });

    test('gets a reminder in that language', async ({
      page,
      device,
      facility,
    }) => {
      const {phone} = await addDebtor(facility, {language});
      await openCustomer(device, facility.owner);

      await getButton(page, 'Remind').click();
      await getButton(page, 'SMS').click();

      await expect
        .poll(() => device.getExternalAppRequests())
        .toEqual([
          {kind: 'sms', phone, text: expect.stringMatching(expected.reminder)},
        ]);
    });
  });
}
