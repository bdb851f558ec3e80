import { createSqlJsConnection, createSqlJsDatabase } from '@test/fakes/sqlJsConnection';

import { Database } from './database';

const CREATE_NOTES = 'CREATE TABLE notes (body TEXT)';

async function openDatabase() {
  const connection = createSqlJsConnection(await createSqlJsDatabase());
  const database = await Database.open(connection, [CREATE_NOTES]);
  const insertNote = (body: string) => connection.runAsync('INSERT INTO notes VALUES (?)', [body]);
  const selectNotes = () => connection.getAllAsync('SELECT * FROM notes', []);
  return { connection, database, insertNote, selectNotes };
}

it('keeps stored rows through a later migration', async () => {
  const { connection, insertNote, selectNotes } = await openDatabase();
  await insertNote('stored');

  await Database.open(connection, [CREATE_NOTES, 'ALTER TABLE notes ADD title TEXT']);

  expect(await selectNotes()).toEqual([{ body: 'stored', title: null }]);
});

it('rolls a failed migration back whole', async () => {
  const { connection, insertNote, selectNotes } = await openDatabase();
  await insertNote('stored');

  await Promise.allSettled([
    Database.open(connection, [CREATE_NOTES, 'DELETE FROM notes; INVALID']),
  ]);

  expect(await selectNotes()).toEqual([{ body: 'stored' }]);
});

it('refuses a database written by a newer release', async () => {
  const { connection } = await openDatabase();

  await expect(Database.open(connection, [])).rejects.toThrow('user_version 1 is newer than 0');
});

it('isolates a transaction from an overlapping one that fails', async () => {
  const { database, insertNote, selectNotes } = await openDatabase();

  await Promise.allSettled([
    database.runTransaction(() => insertNote('failed').then(() => Promise.reject(new Error()))),
    database.runTransaction(() => insertNote('committed')),
  ]);

  expect(await selectNotes()).toEqual([{ body: 'committed' }]);
});
