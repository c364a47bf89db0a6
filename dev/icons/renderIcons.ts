import { chromium } from '@playwright/test';
import path from 'node:path';
import { BRAND_MARK } from '@/design/brandMarkGeometry';
import { findChromium } from '../findChromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../mobile/assets/images');
const BLUE_GRADIENT = 'linear-gradient(#2F6BEA, #1E44C8)';
const NAVY_GRADIENT = 'linear-gradient(#16297A, #0A1122)';
/** Android shows the middle 72 of 108 dp, so this matches the mark's size on the iOS icon. */
const ADAPTIVE_MARK_RATIO = 0.4;

interface IconSpec {
  size: number;
  /** The mark's width as a fraction of `size`. */
  markRatio: number;
  color: string;
  isMonochrome?: boolean;
  /** A CSS background; transparent when omitted. */
  background?: string;
}

const ICONS: Record<string, IconSpec> = {
  icon: { size: 1024, markRatio: 0.62, color: '#FFFFFF', background: BLUE_GRADIENT },
  'icon-dark': { size: 1024, markRatio: 0.62, color: '#84A6FF', background: NAVY_GRADIENT },
  'icon-tinted': {
    size: 1024,
    markRatio: 0.62,
    color: '#FFFFFF',
    isMonochrome: true,
    background: '#000000',
  },
  'adaptive-foreground': { size: 432, markRatio: ADAPTIVE_MARK_RATIO, color: '#FFFFFF' },
  'adaptive-monochrome': {
    size: 432,
    markRatio: ADAPTIVE_MARK_RATIO,
    color: '#FFFFFF',
    isMonochrome: true,
  },
  notification: { size: 96, markRatio: 0.9, color: '#FFFFFF', isMonochrome: true },
  splash: { size: 512, markRatio: 1, color: '#2450DB' },
  'splash-dark': { size: 512, markRatio: 1, color: '#84A6FF' },
};

function buildPage({ size, markRatio, color, isMonochrome, background }: IconSpec): string {
  const { viewBox, arcPath, strokeWidth, innerDot, endDot, endDotColor } = BRAND_MARK;
  const buildDot = ({ cx, cy, r }: { cx: number; cy: number; r: number }, fill: string): string =>
    `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}"/>`;

  return `
    <body style="margin: 0; height: ${size}px; display: grid; place-items: center; background: ${background ?? 'none'}">
      <svg width="${size * markRatio}" viewBox="${viewBox}">
        <path d="${arcPath}" fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"/>
        ${buildDot(innerDot, color)}
        ${buildDot(endDot, isMonochrome ? color : endDotColor)}
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  for (const [name, spec] of Object.entries(ICONS)) {
    await page.setViewportSize({ width: spec.size, height: spec.size });
    await page.setContent(buildPage(spec));
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
