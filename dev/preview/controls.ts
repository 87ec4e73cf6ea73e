import type {PreviewPlatform} from './createPreviewPlatform';
import {setSwitches} from './switches';

export function createPreviewControls(platform: PreviewPlatform) {
  return {platform, setSwitches};
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** The fakes and actions that Playwright reaches through `page.evaluate`. */
    preview: PreviewControls;
  }
}
