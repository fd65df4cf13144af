import { atRest, expect, test } from './support/app';

const pictureOf = (app) => app.control(/^Map: /, 'img');

/** Where the picture is once it has stopped moving, to the nearest point. */
function restingBox(app) {
  return atRest(async () => {
    const { x, y, width, height } = await pictureOf(app).boundingBox();
    return {
      x: Math.round(x),
      y: Math.round(y),
      width: Math.round(width),
      bottom: Math.round(y + height),
    };
  }, 600);
}

async function zoomIn(app, page) {
  await restingBox(app);
  await page.mouse.dblclick(195, 350, { delay: 30 });
  await expect.poll(async () => (await restingBox(app)).width).toBeGreaterThan(700);
  return restingBox(app);
}

/** With a pause before letting go, so that the map does not glide on. */
async function dragUp(page, distance) {
  await page.mouse.move(195, 550);
  await page.mouse.down();
  await page.mouse.move(195, 550 - distance, { steps: 10 });
  await page.waitForTimeout(300);
  await page.mouse.up();
}

test.beforeEach(async ({ app }) => {
  await app.open();
  await app.tab('Study');
  await app.tap('Map: From the judges to Solomon');
});

test('a mouse pans a zoomed map', async ({ app, page }) => {
  const { y } = await zoomIn(app, page);
  await dragUp(page, 200);
  expect((await restingBox(app)).y).toBeLessThan(y - 150);
});

test('a zoomed map holds still as its caption goes and comes', async ({ app, page }) => {
  const box = await zoomIn(app, page);
  await app.tap('Caption', 'switch');
  expect(await restingBox(app)).toEqual(box);
  await app.tap('Caption', 'switch');
  expect(await restingBox(app)).toEqual(box);
});

test('a map zoomed at its foot fills the room that its caption leaves', async ({ app, page }) => {
  await zoomIn(app, page);
  await dragUp(page, 450);
  await dragUp(page, 450);
  await restingBox(app);
  await app.tap('Caption', 'switch');
  expect((await restingBox(app)).bottom).toBe(page.viewportSize().height);
});

test('zooming out shows the whole map above a caption that came meanwhile', async ({
  app,
  page,
}) => {
  const whole = await restingBox(app);
  await app.tap('Caption', 'switch');
  await zoomIn(app, page);
  await dragUp(page, 450);
  await restingBox(app);
  await app.tap('Caption', 'switch');
  await restingBox(app);
  await page.mouse.dblclick(195, 350, { delay: 30 });
  await expect.poll(() => restingBox(app)).toEqual(whole);
});

test('a cut-off caption offers Read on until its last words show', async ({ app, page }) => {
  await expect(app.control('Read on')).toBeVisible();
  await expect(async () => {
    await app.tap('Read on');
    await expect(app.control('Read on')).toBeHidden({ timeout: 1500 });
  }).toPass();
  const hidden = await page
    .getByTestId('caption')
    .evaluate((caption) => caption.scrollHeight - caption.scrollTop - caption.clientHeight);
  expect(hidden).toBeLessThanOrEqual(16);
});
