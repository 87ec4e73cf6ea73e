import {PrinterRepository} from '../../../src/services/printing/PrinterRepository';
import {FakeKeyValueStorage} from '../../fakes/FakeKeyValueStorage';
import {BLUETOOTH_PRINTER, WIFI_PRINTER} from '../../support/printers';

async function createRepository(storage = new FakeKeyValueStorage()) {
  const repository = new PrinterRepository(storage);
  await repository.savePrinter(WIFI_PRINTER);
  await repository.savePrinter(BLUETOOTH_PRINTER);
  return repository;
}

async function listDefaultIds(repository) {
  const printers = await repository.listPrinters();
  return printers.filter(({isDefault}) => isDefault).map(({id}) => id);
}

describe('PrinterRepository', () => {
  test('makes the first printer the default', async () => {
    const repository = await createRepository();

    expect(await listDefaultIds(repository)).toEqual([WIFI_PRINTER.id]);
  });

  test('moves the default to the chosen printer', async () => {
    const repository = await createRepository();

    await repository.setDefaultPrinter(BLUETOOTH_PRINTER.id);

    expect(await listDefaultIds(repository)).toEqual([BLUETOOTH_PRINTER.id]);
  });

  test('chooses another default when the default is removed', async () => {
    const repository = await createRepository();

    await repository.removePrinter(WIFI_PRINTER.id);

    expect(await listDefaultIds(repository)).toEqual([BLUETOOTH_PRINTER.id]);
  });

  test('replaces a printer that is saved again', async () => {
    const repository = await createRepository();

    await repository.savePrinter({...WIFI_PRINTER, name: 'Office'});

    expect(await repository.listPrinters()).toMatchObject([
      {name: 'Office', isDefault: true},
      {name: BLUETOOTH_PRINTER.name},
    ]);
  });

  test('keeps the printers across a restart', async () => {
    const storage = new FakeKeyValueStorage();
    await createRepository(storage);

    expect(await new PrinterRepository(storage).listPrinters()).toHaveLength(2);
  });

  test('applies both of two concurrent saves', async () => {
    const repository = new PrinterRepository(new FakeKeyValueStorage());

    await Promise.all([
      repository.savePrinter(WIFI_PRINTER),
      repository.savePrinter(BLUETOOTH_PRINTER),
    ]);

    expect(await repository.listPrinters()).toHaveLength(2);
  });
});
