import type {Language} from '../../types/entities';
import type {DocumentRequest, PrinterSettings} from '../../types/printers';
import {AppError} from '../AppError';
import {findFacility} from '../database/queries/facility';
import type {Workspace} from '../session/workspace';
import {PrintQueue} from './PrintQueue';
import {PrinterRepository} from './PrinterRepository';
import type {PrintDocument} from './documents/blocks';
import {loadDocument} from './documents/loadDocument';
import {encodeEscPos} from './escPosEncoder';
import {renderPlainText} from './plainText';

/** No printer code page has Malayalam or Tamil. */
const PRINT_LANGUAGE: Language = 'en';

export class PrintService {
  readonly printers: PrinterRepository;
  private readonly queue: PrintQueue;
  private readonly database: Workspace['database'];

  constructor({platform, database}: Pick<Workspace, 'platform' | 'database'>) {
    this.printers = new PrinterRepository(platform.preferences);
    this.queue = new PrintQueue(platform);
    this.database = database;
  }

  /** Rejects with a `PrintError` if `printer` fails. */
  async printDocument(
    request: DocumentRequest,
    printer: PrinterSettings,
  ): Promise<void> {
    const content = await this.readDocument(request, PRINT_LANGUAGE);
    await this.queue.submitJob(printer, encodeEscPos(content, printer.widthMm));
  }

  async getDocumentText(
    request: DocumentRequest,
    language: Language,
  ): Promise<string> {
    return renderPlainText(await this.readDocument(request, language));
  }

  private readDocument(
    request: DocumentRequest,
    language: Language,
  ): Promise<PrintDocument> {
    return this.database.readSnapshot(async reader => {
      const facility = await findFacility(reader);
      if (!facility) {
        throw new AppError('not_found', 'The database has no facility');
      }
      return loadDocument(reader, request, {
        facility,
        language,
        issuedAt: Date.now(),
      });
    });
  }
}
