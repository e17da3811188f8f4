import { createRoot } from 'react-dom/client';
import * as z from 'zod';

import { createFakeServices, type FakeServices } from './createFakeServices';
import { createPreviewDependencies } from './preview/createPreviewDependencies';
import { PreviewPage } from './preview/PreviewPage';

declare global {
  interface Window {
    /** Lets the browser console, the Chromium tests and the screenshot script set the stand-ins. */
    fakes: FakeServices;
  }
}

const TICK_INTERVAL_MS = 5000;

const fakes = createFakeServices(new Date());
window.fakes = fakes;

// The clock advances by real elapsed time, so a date that was set in the panel keeps running.
let lastTickMs = Date.now();
setInterval(() => {
  fakes.clock.advanceTime(Date.now() - lastTickMs);
  lastTickMs = Date.now();
}, TICK_INTERVAL_MS);

const root = createRoot(document.getElementById('root')!);
try {
  root.render(<PreviewPage dependencies={createPreviewDependencies(fakes)} fakes={fakes} />);
} catch (error) {
  if (!(error instanceof z.ZodError)) {
    throw error;
  }
  root.render(<pre>{`Invalid query parameter:\n${z.prettifyError(error)}`}</pre>);
}
