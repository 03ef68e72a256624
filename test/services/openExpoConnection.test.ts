import { openDatabaseAsync } from 'expo-sqlite';

import { openExpoConnection } from '../../services/platform/openExpoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

let connection, preparedStatements;

async function prepareStatement() {
  const statement = {
    executeForRawResultAsync: jest.fn(async () => ({ getAllAsync: async () => [] })),
    finalizeAsync: jest.fn(async () => {}),
  };
  preparedStatements.push(statement);
  return statement;
}

beforeEach(async () => {
  preparedStatements = [];
  jest.mocked(openDatabaseAsync).mockResolvedValue({ prepareAsync: prepareStatement });
  connection = await openExpoConnection('test.db');
  await connection.runQuery('select ?', [1]);
});

test('a repeated query reuses its prepared statement', async () => {
  await connection.runQuery('select ?', [2]);
  expect(preparedStatements[0].executeForRawResultAsync.mock.calls).toEqual([[[1]], [[2]]]);
  expect(preparedStatements[0].finalizeAsync).not.toHaveBeenCalled();
});

test('the 65th statement finalizes only the least recently used one', async () => {
  for (let index = 0; index < 64; index += 1) await connection.runQuery(`select ${index}`, []);
  expect(preparedStatements.filter(({ finalizeAsync }) => finalizeAsync.mock.calls.length > 0)).toEqual([
    preparedStatements[0],
  ]);
});

test('a statement that failed is prepared again', async () => {
  preparedStatements[0].executeForRawResultAsync.mockRejectedValue(new Error('Disk full.'));
  await expect(connection.runQuery('select ?', [2])).rejects.toThrow('Disk full.');
  await expect(connection.runQuery('select ?', [3])).resolves.toEqual([]);
});
