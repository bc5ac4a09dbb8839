import { MAX_STATEMENT_COUNT, StatementCache } from '@/core/database/statement-cache';

function createRecordingCache() {
  const preparedSql: string[] = [];
  const finalizedSql: string[] = [];
  const cache = new StatementCache((sql) => {
    preparedSql.push(sql);
    return {
      execute(parameters) {
        if (parameters.includes('fail')) throw new Error('database or disk is full');
        return { columnNames: ['value'], rows: [parameters] };
      },
      finalize: () => finalizedSql.push(sql),
    };
  });
  return { cache, preparedSql, finalizedSql };
}

test('prepares a repeated statement once', () => {
  const { cache, preparedSql } = createRecordingCache();
  cache.executeSql('select ?', [1]);

  const result = cache.executeSql('select ?', [2]);

  expect(result.rows).toEqual([[2]]);
  expect(preparedSql).toEqual(['select ?']);
});

test('finalizes the least recently used statement when it is full', () => {
  const { cache, finalizedSql } = createRecordingCache();
  for (let index = 0; index < MAX_STATEMENT_COUNT; index += 1) cache.executeSql(`select ${index}`);
  cache.executeSql('select 0');

  cache.executeSql('select null');

  expect(finalizedSql).toEqual(['select 1']);
});

test('replaces a statement that failed', () => {
  const { cache, preparedSql, finalizedSql } = createRecordingCache();
  cache.executeSql('select ?', [1]);
  expect(() => cache.executeSql('select ?', ['fail'])).toThrow('database or disk is full');

  cache.executeSql('select ?', [2]);

  expect(finalizedSql).toEqual(['select ?']);
  expect(preparedSql).toEqual(['select ?', 'select ?']);
});

test('finalizes every statement when it is cleared', () => {
  const { cache, finalizedSql } = createRecordingCache();
  cache.executeSql('select 1');
  cache.executeSql('select 2');

  cache.clear();

  expect(finalizedSql).toEqual(['select 1', 'select 2']);
});
