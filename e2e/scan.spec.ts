import { expect, test } from './support/app';

const RECOGNITION = { timeout: 90_000 };

async function startScanning(app, path?) {
  await app.open(path);
  await app.tab('Scan');
  await app.tap('Continue');
}

test('acceptance 2: a printed page of John 3 is offered, and Open shows it', async ({
  app,
  page,
}) => {
  await startScanning(app);
  await expect(page.getByLabel('Picture to scan')).toHaveValue('Webcam');
  await expect(app.control('John 3', 'heading')).toBeVisible(RECOGNITION);
  await expect(app.text('Opens at verse 1 in the World English Bible')).toBeVisible();
  await app.tap('Open');
  await app.expectChapter('John 3');
  await expect(app.verse(1)).toContainText('Nicodemus');
});

test('acceptance 3: scanning stores and sends nothing', async ({ app, page, context }) => {
  const requested = [];
  context.on('request', (request) => requested.push(request.url()));
  await startScanning(app);
  await expect(app.text('Match found')).toBeVisible(RECOGNITION);
  const stored = await page.evaluate(async () => ({
    preferences: Object.keys(localStorage).sort(),
    session: Object.keys(sessionStorage),
    databases: await indexedDB.databases(),
    files: await Array.fromAsync((await navigator.storage.getDirectory()).keys()),
    cached: (await (await caches.open('lampleaf')).keys()).map(({ url }) => new URL(url).pathname),
  }));
  expect(stored).toEqual({
    preferences: ['preview-camera-granted', 'purchase'],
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

test('the other chapter on a sample page is one tap away', async ({ app, page }) => {
  await startScanning(app, '/?camera=samples');
  await expect(app.control('John 3', 'heading')).toBeVisible(RECOGNITION);
  await app.tap('Not this');
  await page.getByLabel('Picture to scan').selectOption('Two chapters');
  await expect(app.control('Genesis 21', 'heading')).toBeVisible(RECOGNITION);
  await app.tap('Genesis 20');
  await app.expectChapter('Genesis 20');
  await expect(app.verse(17)).toBeInViewport();
});

test('a page with no match brings the tips', async ({ app, page }) => {
  await startScanning(app, '/?camera=samples');
  await expect(app.text('Match found')).toBeVisible(RECOGNITION);
  await page.getByLabel('Picture to scan').selectOption('A blank page');
  await app.tap('Not this');
  await expect(app.text('Give the page more light.')).toBeVisible(RECOGNITION);
});
