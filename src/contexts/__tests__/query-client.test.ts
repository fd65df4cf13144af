import { QueryObserver } from '@tanstack/react-query';

import { ROMANS_8_28, addNote } from '@/features/notes/__tests__/samples';

import { notePhone } from '../../../test/note-phone';
import { createQueryClient } from '../query-client';

jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

test('a note that is stored while a screen first loads its marks is shown', async () => {
  const { notes } = notePhone();
  const slowly = (answer) => new Promise((resolve) => setTimeout(resolve, 100, answer));
  const hasMarks = new QueryObserver(createQueryClient(notes), {
    queryKey: ['notes', 'any'],
    queryFn: () => notes.hasMarks().then(slowly),
  });
  hasMarks.subscribe(() => {});
  await addNote(notes, ROMANS_8_28, 'Memorise');
  await jest.advanceTimersByTimeAsync(1_000);
  expect(hasMarks.getCurrentResult().data).toBe(true);
});
