import type {KeyValueStorage} from '../../types/platform';
import type {Printer, PrinterSettings} from '../../types/printers';
import {Mutex} from '../../utils/Mutex';

const STORAGE_KEY = 'printers';

/** Marks `preferredId` as the default, or the first printer if there is no such id. */
function assignDefault(
  printers: PrinterSettings[],
  preferredId: string | undefined,
): Printer[] {
  const defaultPrinter =
    printers.find(printer => printer.id === preferredId) ?? printers[0];
  return printers.map(printer => ({
    ...printer,
    isDefault: printer === defaultPrinter,
  }));
}

/** The printers saved on this device. They belong to no facility and are never synced. */
export class PrinterRepository {
  private readonly mutex = new Mutex();
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async listPrinters(): Promise<Printer[]> {
    const json = await this.storage.getItem(STORAGE_KEY);
    return json === null ? [] : (JSON.parse(json) as Printer[]);
  }

  /** Adds a printer, or replaces the one with the same id. */
  savePrinter(settings: PrinterSettings): Promise<void> {
    return this.updatePrinters(printers =>
      printers.some(({id}) => id === settings.id)
        ? printers.map(item => (item.id === settings.id ? settings : item))
        : [...printers, settings],
    );
  }

  removePrinter(printerId: string): Promise<void> {
    return this.updatePrinters(printers =>
      printers.filter(({id}) => id !== printerId),
    );
  }

  setDefaultPrinter(printerId: string): Promise<void> {
    return this.updatePrinters(printers => printers, printerId);
  }

  private updatePrinters(
    update: (printers: Printer[]) => PrinterSettings[],
    newDefaultId?: string,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const printers = await this.listPrinters();
      const defaultId =
        newDefaultId ?? printers.find(printer => printer.isDefault)?.id;
      const json = JSON.stringify(assignDefault(update(printers), defaultId));
      await this.storage.setItem(STORAGE_KEY, json);
    });
  }
}
