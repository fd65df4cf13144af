import { screen } from '@testing-library/react-native';

import { control, renderApp, tap, tapVerse, type } from '../../test/render-app';

async function startNote(text) {
  const services = await renderApp();
  await tapVerse(1);
  await tap('Add note');
  await type('Your note', text);
  return services;
}

test('Save is disabled for a note of only spaces', async () => {
  await startNote(' \n ');
  expect(control('Save')).toBeDisabled();
});

test('past 5,000 characters the editor says so and cuts nothing', async () => {
  const text = 'a'.repeat(5003);
  await startNote(text);
  expect(screen.getByText(/up to 5,000 characters. Shorten this one by 3/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue(text);
  expect(control('Save')).toBeDisabled();
});

test('a draft survives leaving the editor', async () => {
  await startNote('Half a thought');
  await tap('Back');
  await tapVerse(1);
  await tap('Add note');
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Half a thought');
});

test('a failed save keeps the text and says so', async () => {
  const { openUserDatabase } = await startNote('Memorise');
  await (await openUserDatabase()).exec('PRAGMA query_only = ON');
  await tap('Save');
  expect(screen.getByText(/The note was not saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Memorise');
});

test('when the notes will not open, Read works and Notes says why', async () => {
  await renderApp(
    (services) =>
      (services.openUserDatabase = () => Promise.reject(new Error('unable to open database file'))),
  );
  expect(screen.getByText(/In the beginning, God created/)).toBeOnTheScreen();
  await tap('Notes', 'tab');
  expect(screen.getByText(/would not open, and has been left as it is/)).toBeOnTheScreen();
});
