import { expect, test } from './support/app';

const RECOGNITION = { timeout: 90_000 };

async function startScanning(app, path?) {
  await app.open(path);
  await app.tab('Scan');
  await app.tap('Continue');
}

const turnTo = (page, name) => page.getByLabel('Picture to scan').selectOption(name);

test('acceptance 2: a printed page of John 3 is offered, and Open shows it', async ({
  app,
  page,
}) => {
  await startScanning(app);
  await expect(page.getByLabel('Picture to scan')).toHaveValue('Webcam');
  await expect(app.control('John 3', 'heading')).toBeVisible(RECOGNITION);
  await expect(app.text('Now there was a man of the Pharisees')).toBeVisible();
  await app.tap('Open');
  await app.expectChapter('John 3');
  await expect(app.verse(1)).toContainText('Nicodemus');
});

test('acceptance 3: scanning stores and sends nothing', async ({ app, page, context }) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  await app.open();
  await app.tab('Scan');
  const before = await page.evaluate(() => ({ ...localStorage }));
  await app.tap('Continue');
  await expect(app.text('Match found')).toBeVisible(RECOGNITION);
  const stored = await page.evaluate(async () => ({
    preferences: { ...localStorage },
    session: Object.keys(sessionStorage),
    databases: await indexedDB.databases(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    cached: (await (await caches.open('lampleaf')).keys()).map(({ url }) => new URL(url).pathname),
  }));
  expect(stored).toEqual({
    preferences: { ...before, 'preview-camera-granted': 'yes' },
    session: [],
    databases: [],
    files: [],
    cached: ['/notes.db'],
  });
  expect(requested.filter((url) => /nicodemus|image\//i.test(url))).toEqual([]);
});

test('acceptance 4: a denied camera offers Open settings, and the other tabs work', async ({
  app,
}) => {
  await app.open('/?camera=denied');
  await app.tab('Scan');
  await expect(app.text('Scan needs the camera')).toBeVisible();
  await expect(app.control('Open settings')).toBeVisible();
  await app.tab('Today');
  await expect(app.control('Read passage')).toBeAttached();
});

test('the card follows a turned page, and Listen reads the new chapter', async ({ app, page }) => {
  await startScanning(app, '/?camera=samples&voice=silent');
  await expect(app.control('John 3', 'heading')).toBeVisible(RECOGNITION);
  await turnTo(page, 'A prophet');
  await expect(app.control('Isaiah 53', 'heading')).toBeVisible(RECOGNITION);
  await app.tap('Listen');
  await app.expectChapter('Isaiah 53');
  await expect(app.control(/^Isaiah 53:2,/)).toBeVisible();
});

test('a double tap on Open hits nothing beneath it', async ({ app, page }) => {
  await startScanning(app, '/?camera=samples');
  const open = await app.control('Open').boundingBox(RECOGNITION);
  const point = [open.x + open.width / 2, open.y + open.height / 2];
  await page.touchscreen.tap(...point);
  await page.touchscreen.tap(...point);
  await app.expectChapter('John 3');
  await expect(page.getByTestId('tap-shield')).toBeHidden();
  await expect(app.control(/^Back to Genesis 1/)).toBeVisible();
  await expect(app.sheet).toBeHidden();
});

test('the other chapter on a sample page is one tap away', async ({ app, page }) => {
  await startScanning(app, '/?camera=samples');
  await expect(app.control('John 3', 'heading')).toBeVisible(RECOGNITION);
  await turnTo(page, 'Two chapters');
  await expect(app.control('Genesis 21', 'heading')).toBeVisible(RECOGNITION);
  await app.tap('Genesis 20');
  await app.expectChapter('Genesis 20');
  await expect(app.verse(17)).toBeInViewport();
});

test('a page with no match brings the tips', async ({ app, page }) => {
  await startScanning(app, '/?camera=samples');
  await expect(app.text('Match found')).toBeVisible(RECOGNITION);
  await turnTo(page, 'A blank page');
  await app.tap('Not this');
  await expect(app.text('Give the page more light.')).toBeVisible(RECOGNITION);
});
