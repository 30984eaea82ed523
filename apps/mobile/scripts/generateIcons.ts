/** Renders the app icons, the splash image and the in-app logo from `assets/mark.svg`. */
import { Resvg } from '@resvg/resvg-js';
import fs from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY } from './paths';

const ASSET_DIRECTORY = path.join(APP_DIRECTORY, 'assets');

const SQUARE_BACKGROUND = '<rect width="100" height="100" fill="url(#green)" />';
const SYMBOL = '<use href="#symbol" />';
/** Android's launchers crop an adaptive icon to as little as a centred circle of 66/108. */
const ADAPTIVE_SYMBOL = '<use href="#symbol" transform="translate(19 17) scale(0.62)" />';

/** Returns an SVG document that draws `body` with the definitions of `markSvg`. */
function replaceBody(markSvg: string, body: string): string {
  const [header] = markSvg.split('</defs>');
  return `${header}</defs>${body}</svg>`;
}

function writePng(fileName: string, svg: string, width: number): void {
  const image = new Resvg(svg, { fitTo: { mode: 'width', value: width } }).render();
  fs.writeFileSync(path.join(ASSET_DIRECTORY, fileName), image.asPng());
  console.log(`Wrote ${fileName} (${width} px)`);
}

const mark = fs.readFileSync(path.join(ASSET_DIRECTORY, 'mark.svg'), 'utf8');

writePng('icon.png', replaceBody(mark, SQUARE_BACKGROUND + SYMBOL), 1024);
writePng('adaptive-icon-background.png', replaceBody(mark, SQUARE_BACKGROUND), 432);
// Android tints a monochrome icon by its alpha channel, so the white foreground serves as both.
writePng('adaptive-icon-foreground.png', replaceBody(mark, ADAPTIVE_SYMBOL), 1024);
writePng('splash-icon.png', mark, 512);
writePng('logo.png', mark, 288);
