import {createRoot} from 'react-dom/client';

import {App} from '../../src/App';
import {browserAdapters} from './browserAdapters';

const MAX_PHONE_WIDTH = 500;
const FONT_FAMILIES = ['Inter-Regular', 'Inter-SemiBold', 'Inter-ExtraBold'];

async function renderPreview(): Promise<void> {
  const apiBaseUrl = process.env.API_BASE_URL;
  const container = document.getElementById('root');
  if (!apiBaseUrl || !container) {
    throw new Error('API_BASE_URL is not set. Start the preview with `npm run dev`.');
  }
  await Promise.all(FONT_FAMILIES.map(family => document.fonts.load(`16px ${family}`)));
  // In an iframe, window dimensions and modals have the size of the phone.
  createRoot(container).render(
    window.innerWidth > MAX_PHONE_WIDTH ? (
      <iframe className="phone-frame" title="Duskreel" src={location.href} />
    ) : (
      <App adapters={browserAdapters} apiBaseUrl={apiBaseUrl} />
    ),
  );
}

renderPreview();
