import {getLanguage, i18n} from '../../src/i18n';
import {getSessionManager} from '../../src/services/session/SessionManager';
import type {Language} from '../../src/types/entities';
import {signInWithCode} from '../../test/support/devServer';
import type {PreviewPlatform} from './createPreviewPlatform';
import {scaleMountedText, setWindowFontScale} from './fontScale';
import {setSwitches} from './switches';
import {isTranslationMissing, retranslateText} from './translationLog';

export function createPreviewControls(platform: PreviewPlatform) {
  const sessionManager = getSessionManager(platform);

  async function getWorkspace() {
    await sessionManager.restoreSession();
    const state = sessionManager.state.getState();
    return state.status === 'signedIn' ? state.workspace : null;
  }

  return {
    platform,
    setSwitches,
    getLanguage,
    retranslateText,
    isTranslationMissing,
    setWindowFontScale,
    scaleMountedText,

    /** Signs the current user out, then signs in as `phone`. */
    async signIn(phone: string): Promise<void> {
      const workspace = await getWorkspace();
      if (workspace) {
        await sessionManager.signOut(workspace);
      }
      await signInWithCode(sessionManager, phone);
    },

    async runSync(): Promise<void> {
      const workspace = await getWorkspace();
      await workspace?.sync.requestSync();
    },

    async setLanguage(language: Language): Promise<void> {
      await i18n.changeLanguage(language);
    },
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** The fakes and actions that Playwright reaches through `page.evaluate`. */
    preview: PreviewControls;
  }
}
