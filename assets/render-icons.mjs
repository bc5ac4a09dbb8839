// Renders mark.svg into the PNG files that app.json names. Run: node assets/render-icons.mjs
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

// Android masks adaptive and splash icons to a circle of about 61% of the image; `markScale` stays inside it.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markScale: 0.68, background: '#17543A' },
  { fileName: 'adaptive-icon.png', size: 1024, markScale: 0.46 },
  { fileName: 'splash-icon.png', size: 1024, markScale: 0.56 },
  { fileName: 'notification-icon.png', size: 96, markScale: 1 },
];

const mark = readFileSync(new URL('mark.svg', import.meta.url), 'utf8');
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
for (const { fileName, size, markScale, background = 'transparent' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <div style="display:flex;width:${size * markScale}px">${mark}</div>
    </body>`,
  );
  await page.screenshot({ path: fileURLToPath(new URL(fileName, import.meta.url)), omitBackground: true });
}
await browser.close();
