import { type FullConfig, chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createBible } from '@/features/bible';

import { openNodeContent } from '../../scripts/node-sqlite';
import { CAMERA_PICTURE } from '../../scripts/paths';

/** A two-column page of John 3, tilted, unevenly lit and slightly blurred. */
async function printedPage() {
  const { verses } = await createBible(openNodeContent).loadChapter('ASV', {
    book: 43,
    chapter: 3,
  });
  const font = readFileSync(
    require.resolve('@expo-google-fonts/noto-serif/400Regular/NotoSerif_400Regular.ttf'),
    'base64',
  );
  return `
    <style>
      @font-face { font-family: Print; src: url(data:font/ttf;base64,${font}) }
      body { margin: 0; height: 100vh; overflow: hidden; background: linear-gradient(110deg, #f6f0e0, #d6ccb4) }
      main { padding: 60px; font: 25px/1.35 Print; color: #2a241c; rotate: 1deg; filter: blur(0.5px) }
      header { display: flex; justify-content: space-between; margin-bottom: 30px }
      section { columns: 2; column-gap: 44px; text-align: justify }
    </style>
    <main>
      <header><b>JOHN 3</b><span>1043</span></header>
      <section>${verses
        .slice(0, 17)
        .map(({ verse, text }) => `<sup>${verse}</sup>${text}`)
        .join(' ')}</section>
    </main>`;
}

export default async function prepare({ projects: [{ use }] }: FullConfig) {
  const browser = await chromium.launch({ executablePath: use.launchOptions.executablePath });
  const page = await browser.newPage({ viewport: { width: 1080, height: 1440 } });
  await page.setContent(await printedPage());
  await page.screenshot({ path: CAMERA_PICTURE, type: 'jpeg', quality: 80 });
  // The first load bundles the app, which would use up the first test's time.
  await page.goto(use.baseURL, { timeout: 600_000 });
  await browser.close();
}
