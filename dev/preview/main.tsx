import './page.css';
import './panel/panel.css';
import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createPreviewControls} from './controls';
import {createPreviewPlatform} from './createPreviewPlatform';
import {loadFonts} from './fonts';
import {DevPanel} from './panel/DevPanel';
import {acquireStorageLock} from './storageLock';
import {suppressClicksAfterDrag} from './suppressClicksAfterDrag';
import {startTranslationLog} from './translationLog';

const appContainer = document.getElementById('app')!;
const wideWindowQuery = window.matchMedia('(min-width: 860px)');

/** Loads this page again in a frame, because modals and `Dimensions` use the whole window. */
function showDeviceFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Elakka';
  frame.src = window.location.href;
  document.body.className = 'wide-layout';
  appContainer.append(frame);
}

async function startApp(): Promise<void> {
  await acquireStorageLock(appContainer);
  const platform = await createPreviewPlatform();
  const controls = createPreviewControls(platform);
  suppressClicksAfterDrag(appContainer);
  startTranslationLog();
  createRoot(appContainer).render(<App platform={platform} />);

  const outerWindow = window.frameElement ? window.parent : window;
  const panelContainer = outerWindow.document.createElement('div');
  outerWindow.document.getElementById('panel')!.replaceChildren(panelContainer);
  createRoot(panelContainer).render(
    <DevPanel controls={controls} isCollapsible={!window.frameElement} />,
  );
  outerWindow.preview = controls;
}

await loadFonts();
wideWindowQuery.addEventListener('change', () => window.location.reload());
if (wideWindowQuery.matches) {
  showDeviceFrame();
} else {
  await startApp();
}
