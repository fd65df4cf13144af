import { expect, test } from './support/app';

test('a double tap on Exodus shows its chapters, and opens none', async ({ app }) => {
  await app.open();
  await app.tap(/choose a chapter/);
  await app.control('Exodus').dblclick({ delay: 60 });
  await app.tap('Exodus 3');
  await app.expectChapter('Exodus 3');
});

test('a double tap does not close the sheet that it opened', async ({ app }) => {
  await app.open();
  await app.control(/choose a translation/).dblclick({ delay: 60 });
  await app.tap(/^King James Version/, 'radio');
  await expect(app.control(/^King James Version, choose/)).toBeVisible();
});

test('two quick taps on Next verse both count', async ({ app }) => {
  await app.open('/?voice=silent');
  await app.tap('Read aloud');
  await app.tap('Pause');
  await app.control('Next verse').dblclick({ delay: 60 });
  await expect(app.control(/^Genesis 1:3,/)).toBeVisible();
});
