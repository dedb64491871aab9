// Draws assets/images/*.png: five tally marks on the app's gradient. Run it with `npm run assets`.
import { chromium } from '@playwright/test';

import { colors, gradients } from '../constants/theme';
import { main } from './run';
import { systemChromium } from './systemChromium';

function ground(cornerRadius: number): string {
  const stops = gradients.screen.map((color, index) => `<stop offset="${index / 2}" stop-color="${color}"/>`);
  return `<linearGradient id="dusk" x2="1" y2="1">${stops.join('')}</linearGradient>
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="url(#dusk)"/>`;
}

function tally(scale: number, slashColor: string = colors.gold): string {
  const slash = 'M-31 14L31-14';
  return `<g transform="scale(${scale})" stroke-linecap="round" stroke-width="7">
    <mask id="gap" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white"/>
      <path d="${slash}" stroke="black" stroke-width="12"/>
    </mask>
    <path d="M-21-24v48M-7-24v48M7-24v48M21-24v48" stroke="${colors.white}" mask="url(#gap)"/>
    <path d="${slash}" stroke="${slashColor}"/>
  </g>`;
}

// Android may mask an adaptive icon down to the middle 61%, so the marks are smaller there.
const ADAPTIVE_SCALE = 0.68;

const IMAGES = [
  { name: 'icon', size: 1024, drawing: ground(0) + tally(1) },
  { name: 'adaptive-foreground', size: 1024, drawing: tally(ADAPTIVE_SCALE) },
  { name: 'adaptive-monochrome', size: 1024, drawing: tally(ADAPTIVE_SCALE, colors.white) },
  { name: 'adaptive-background', size: 432, drawing: ground(0) },
  { name: 'splash', size: 1024, drawing: tally(1) },
  { name: 'favicon', size: 96, drawing: ground(22) + tally(1.15) },
];

main(async () => {
  const browser = await chromium.launch({ executablePath: systemChromium() });
  for (const { name, size, drawing } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0"><svg display="block" viewBox="-50 -50 100 100">${drawing}</svg>`,
    );
    await page.screenshot({ path: `assets/images/${name}.png`, omitBackground: true });
  }
  await browser.close();
});
