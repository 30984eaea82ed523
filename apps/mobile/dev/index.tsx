import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { App } from '../App';
import { Desktop } from './panel/Desktop';
import { createPreviewServices } from './services/createPreviewServices';
import { scaleTextRules } from './textScale';

const MIN_DESKTOP_WIDTH = 760;

const services = createPreviewServices();

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

// The desktop page loads this page again in a phone-sized frame, which takes the second branch.
if (innerWidth >= MIN_DESKTOP_WIDTH) {
  registerRootComponent(Desktop);
} else {
  scaleTextRules();
  registerRootComponent(PreviewApp);
}
