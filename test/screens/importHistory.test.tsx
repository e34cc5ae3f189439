import {screen} from '@testing-library/react-native';

import {pressControl, setOnline} from '../support/renderApp';
import {createPickedFile, renderSettings} from '../support/settingsSteps';

const RATINGS_FILE =
  'Date,Name,Year,Letterboxd URI,Rating\n2024-01-02,Paddington 2,2017,uri,4.5\n2024-01-03,Unknown Film,1999,uri,2';

async function chooseFile(file = createPickedFile(RATINGS_FILE)) {
  const app = await renderSettings();
  app.adapters.pickFile.mockResolvedValue(file);
  await pressControl('Import watch history');
  await pressControl('Choose a CSV file');
  return app;
}

async function previewFile() {
  const app = await chooseFile();
  await pressControl('Send and match');
  await screen.findByText('Ready to import');
  return app;
}

test('nothing is sent before consent', async () => {
  const {backend} = await chooseFile();

  await screen.findByText(/names and years are sent.*No ratings or dates are sent/);

  expect(backend.getRequests('/titles/match')).toEqual([]);
});

test('the match request holds no rating or date', async () => {
  const {backend} = await previewFile();

  expect(backend.getRequests('/titles/match')[0].body).toEqual({
    entries: [
      {name: 'Paddington 2', year: 2017, kind: 'movie'},
      {name: 'Unknown Film', year: 1999, kind: 'movie'},
    ],
  });
});

test('the preview lists the unmatched rows', async () => {
  await previewFile();

  await pressControl('Unmatched (1)', 'radio');

  expect(screen.getByText('Unknown Film · 1999')).toBeOnTheScreen();
});

test('imported ratings mark titles watched and feed the taste profile', async () => {
  const {readStoredData} = await previewFile();

  await pressControl('Import');

  expect(await readStoredData()).toMatchObject({
    watched: [{titleId: 'stub-1'}],
    ratings: [{stars: 5}],
    tasteProfile: {genreWeights: {Family: 1, Comedy: 1}},
  });
});

test('an import is one transaction', async () => {
  const {storage} = await previewFile();
  storage.transactions.length = 0;

  await pressControl('Import');

  expect(storage.transactions).toHaveLength(1);
});

test('an import onto a full disk says that nothing changed', async () => {
  const {storage} = await previewFile();
  storage.isFull = true;

  await pressControl('Import');

  expect(await screen.findByText(/Couldn’t save, so nothing changed/)).toBeOnTheScreen();
});

test('the same file a second time has nothing to import', async () => {
  await previewFile();
  await pressControl('Import');
  await pressControl('Done');

  await pressControl('Import watch history');
  await pressControl('Choose a CSV file');
  await pressControl('Send and match');

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

test('matching offline keeps the file for another attempt', async () => {
  await chooseFile();
  await setOnline(false);
  await pressControl('Send and match');
  await screen.findByText("You're offline — try again when connected");

  await setOnline(true);
  await pressControl('Send and match');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

test('a file past the size limit is refused without being read', async () => {
  const file = createPickedFile(RATINGS_FILE, 10_000_001);

  await chooseFile(file);

  await screen.findByText('This file is larger than the limit of 10 MB.');
  expect(file.readText).not.toHaveBeenCalled();
});
