import {expect} from '@playwright/test';
import {PrinterRepository} from '../../../src/services/printing/PrinterRepository';
import type {PrinterSettings} from '../../../src/types/printers';
import {FakeKeyValueStorage} from '../../fakes/FakeKeyValueStorage';
import {getPrintedLines} from '../../support/printers';
import type {Device} from './Device';

/** Saves `printers` without the Printers screen; the first is the default. Call it before sign-in. */
export async function savePrinters(
  device: Device,
  ...printers: PrinterSettings[]
): Promise<void> {
  const storage = new FakeKeyValueStorage();
  const repository = new PrinterRepository(storage);
  await Promise.all(printers.map(printer => repository.savePrinter(printer)));
  for (const entry of storage.items) {
    await device.page.evaluate(
      ([key, value]) => window.preview.platform.preferences.setItem(key, value),
      entry,
    );
  }
}

/** Waits for the device's only printout to be complete, and returns its lines. */
export async function waitForPrintedLines(device: Device): Promise<string[]> {
  await expect.poll(() => device.getPrintouts()).toMatchObject([{isCut: true}]);
  const [printout] = await device.getPrintouts();
  return getPrintedLines(printout!);
}

/** Opens the sheet for the facility's only customer who owes money. */
export async function openStatementSheet(device: Device): Promise<void> {
  await device.openDrawerItem('Customers');
  await device.page.getByText('Owes', {exact: true}).click();
  await device.page.getByRole('button', {name: 'Print statement'}).click();
}
