import { browseStates } from './browse';
import { contactStates } from './contact';
import { homeStates } from './home';
import { personalStates } from './personal';
import { searchStates } from './search';
import { settingsStates } from './settings';
import { startStates } from './start';
import type { States } from './types';

/** Every screen in every state, for the screenshots and the accessibility checks. */
export const STATES: States = {
  ...startStates,
  ...homeStates,
  ...searchStates,
  ...browseStates,
  ...contactStates,
  ...personalStates,
  ...settingsStates,
};

export const LAYOUTS = {
  '390x844': { viewport: { width: 390, height: 844 }, textSize: 'normal' },
  '320x568': { viewport: { width: 320, height: 568 }, textSize: 'normal' },
  '320x568-text200': { viewport: { width: 320, height: 568 }, textSize: 'double' },
} as const;
