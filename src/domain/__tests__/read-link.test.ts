import { positionOfLink } from '../read-link';

test('a link names a translation, book, chapter and verse', () => {
  expect(positionOfLink('read/KJV/JHN/3/16')).toEqual({
    translationId: 'KJV',
    book: 43,
    chapter: 3,
    verse: 16,
  });
});

test('a link with no verse opens the chapter', () => {
  expect(positionOfLink('/read/web/1sa/3/?from=mail')).toMatchObject({
    book: 9,
    chapter: 3,
    verse: 1,
  });
});

test.each([
  'read',
  'read/NIV/JHN/3/16',
  'read/KJV/TOB/1',
  'read/KJV/JHN/22',
  'read/KJV/JHN/3/37',
  'read/KJV/JHN/3/0',
  'read/KJV/JHN/three',
  'notes/%',
])('"%s" leads nowhere', (path) => {
  expect(positionOfLink(path)).toBeUndefined();
});
