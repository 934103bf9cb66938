import { chromium } from '@playwright/test';
import { APP_MARK } from '@print-studio/mobile/src/theme/appMark';
import { colors } from '@print-studio/mobile/src/theme/colors';
import { getLaunchOptions } from './chromium';

interface IconSpec {
  path: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  markup: string;
  background?: string;
}

const { viewBox, discs, cross } = APP_MARK;
const ASSETS_DIRECTORY = 'apps/mobile/assets';

function renderCross(stroke: string, strokeWidth: number): string {
  return `<path d="${cross.d}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

function renderDiscs(fill?: string): string {
  return discs.map((disc) => `<path d="${disc.d}" fill="${fill ?? disc.fill}"/>`).join('');
}

const COLOR_MARK = renderDiscs() + renderCross(cross.stroke, cross.strokeWidth);
// Android tints these icons by their alpha channel, so the cross is cut out of white discs.
const SILHOUETTE_MARK = `<mask id="cutout">${renderDiscs('white')}${renderCross('black', 4)}</mask><rect width="100" height="100" fill="white" mask="url(#cutout)"/>`;

const ICONS: IconSpec[] = [
  {
    path: `${ASSETS_DIRECTORY}/icon.png`,
    sizePx: 1024,
    markScale: 0.86,
    markup: COLOR_MARK,
    background: colors.page,
  },
  { path: `${ASSETS_DIRECTORY}/adaptive-icon.png`, sizePx: 1024, markScale: 0.58, markup: COLOR_MARK },
  { path: `${ASSETS_DIRECTORY}/monochrome-icon.png`, sizePx: 1024, markScale: 0.58, markup: SILHOUETTE_MARK },
  { path: `${ASSETS_DIRECTORY}/splash-icon.png`, sizePx: 1024, markScale: 1, markup: COLOR_MARK },
  { path: `${ASSETS_DIRECTORY}/notification-icon.png`, sizePx: 96, markScale: 1, markup: SILHOUETTE_MARK },
  { path: 'dev/favicon.png', sizePx: 96, markScale: 1, markup: COLOR_MARK },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { path, sizePx, markScale, markup, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background ?? 'none'}">
        <svg viewBox="${viewBox}" width="${sizePx * markScale}">${markup}</svg>
      </body>`,
    );
    await page.screenshot({ path, omitBackground: !background });
  }
  await browser.close();
}

void renderIcons();
