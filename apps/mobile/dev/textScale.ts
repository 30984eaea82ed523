import { readControl } from './controls';

export function getFontScale(): number {
  return readControl('textSize') === 'double' ? 2 : 1;
}

/**
 * Does what a phone's text size setting does. The app's text styles are CSS rules, which this
 * scales; icons and initials have inline sizes, and keep them as they do on a phone.
 */
export function scaleTextRules(): void {
  const rules = Array.from(document.styleSheets).flatMap((sheet) => Array.from(sheet.cssRules));
  for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px'))
        style[property] = `${parseFloat(style[property]) * getFontScale()}px`;
    }
  }
}
