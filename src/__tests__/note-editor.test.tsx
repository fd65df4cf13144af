import { screen } from '@testing-library/react-native';

import {
  control,
  pressAndroidBack,
  renderApp,
  settle,
  tap,
  tapVerse,
  type,
} from '../../test/render-app';

jest.mock('@/log');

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

test('a note left with Back is in Notes', async () => {
  await startNote('Half a thought');
  await tap('Back');
  await tap('Notes', 'tab');
  expect(control('Note on Genesis 1:1: Half a thought')).toBeOnTheScreen();
});

test('leaving a note that is too long asks first', async () => {
  await startNote('a'.repeat(5003));
  await pressAndroidBack();
  await tap('Cancel');
  expect(screen.getByLabelText('Your note')).toBeOnTheScreen();
});

async function typeWhileWritesFail() {
  const db = await (await startNote('Memorise')).openUserDatabase();
  await db.exec('PRAGMA query_only = ON');
  await type('Your note', 'Memorise by Sunday');
  return db;
}

test('a failed write is shown at once', async () => {
  await typeWhileWritesFail();
  expect(screen.getByText(/The note could not be saved/)).toBeOnTheScreen();
});

test('leaving after a failed write asks, and then claims nothing', async () => {
  await typeWhileWritesFail();
  await tap('Back');
  await tap('Leave');
  expect(screen.queryByLabelText('Your note')).toBeNull();
  expect(screen.queryByText('Note saved')).toBeNull();
});

test('Save tries a failed write again', async () => {
  await (await typeWhileWritesFail()).exec('PRAGMA query_only = OFF');
  await tap('Save');
  await tap('Notes', 'tab');
  expect(control(/Memorise by Sunday/)).toBeOnTheScreen();
});

test('what is typed during a slow save is kept', async () => {
  const db = await (await startNote('One')).openUserDatabase();
  const { exec } = db;
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  db.exec = (sql) => finished.then(() => exec(sql));
  await type('Your note', 'One, two');
  await tap('Save');
  await type('Your note', 'One, two, three');
  await settle(finish);
  await tap('Notes', 'tab');
  expect(control(/One, two, three/)).toBeOnTheScreen();
});

test('an empty Notes tab has no search or filters', async () => {
  await renderApp();
  await tap('Notes', 'tab');
  expect(screen.getByText(/No notes or highlights yet/)).toBeOnTheScreen();
  expect([...screen.queryAllByRole('radio'), ...screen.queryAllByRole('searchbox')]).toEqual([]);
});

test('when the notes will not open, Read works and Notes says why', async () => {
  await renderApp(
    (services) =>
      (services.openUserDatabase = () => Promise.reject(new Error('unable to open database file'))),
  );
  expect(screen.getByText(/In the beginning, God created/)).toBeOnTheScreen();
  await tap('Notes', 'tab');
  expect(screen.getByText(/holds your notes would not open/)).toBeOnTheScreen();
});
