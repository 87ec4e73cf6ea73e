import type {Gallery} from '../../src/types/platform';
import {SAMPLE_PHOTO_URI} from './samplePhoto';

export class FakeGallery implements Gallery {
  /** What the user selects; empty for a cancel. */
  selectedUris = [SAMPLE_PHOTO_URI];

  async pickPhotos(maxCount: number): Promise<string[]> {
    return this.selectedUris.slice(0, maxCount);
  }
}
