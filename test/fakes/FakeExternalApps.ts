import type {ExternalApps, PickedTextFile} from '../../src/types/platform';
import {Emitter} from '../../src/utils/Emitter';

export type ExternalAppRequest =
  | {kind: 'dialer'; phone: string}
  | {kind: 'sms' | 'whatsapp'; phone: string; text: string}
  | {kind: 'shareText'; text: string}
  | {kind: 'shareCsvFile'; fileName: string; text: string};

/** Records what the app hands to other apps. */
export class FakeExternalApps implements ExternalApps {
  readonly requests: ExternalAppRequest[] = [];
  readonly requestEvents = new Emitter<ExternalAppRequest>();
  /** The kinds of request that no installed app can take. */
  readonly unavailableKinds = new Set<ExternalAppRequest['kind']>();

  openDialer(phone: string): Promise<void> {
    return this.recordRequest({kind: 'dialer', phone});
  }

  composeSms(phone: string, text: string): Promise<void> {
    return this.recordRequest({kind: 'sms', phone, text});
  }

  composeWhatsAppMessage(phone: string, text: string): Promise<void> {
    return this.recordRequest({kind: 'whatsapp', phone, text});
  }

  shareText(text: string): Promise<void> {
    return this.recordRequest({kind: 'shareText', text});
  }

  shareCsvFile(fileName: string, text: string): Promise<void> {
    return this.recordRequest({kind: 'shareCsvFile', fileName, text});
  }

  async pickTextFile(): Promise<PickedTextFile> {
    return {status: 'cancelled'};
  }

  private async recordRequest(request: ExternalAppRequest): Promise<void> {
    if (this.unavailableKinds.has(request.kind)) {
      throw new Error(`No installed app handles kind=${request.kind}`);
    }
    this.requests.push(request);
    this.requestEvents.emit(request);
  }
}
