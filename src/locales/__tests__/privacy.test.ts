import { readFileSync } from 'node:fs';

import { t } from '..';

test('the published privacy policy is the one in the app, word for word', () => {
  const sections = t('privacy.sections', { returnObjects: true }).map(
    ({ heading, text }) => `\n## ${heading}\n\n${text}\n`,
  );
  expect(readFileSync('docs/privacy.md', 'utf8')).toBe(
    `# ${t('privacy.title')}\n\n${t('privacy.summary')}\n${sections.join('')}`,
  );
});
