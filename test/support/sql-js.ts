import initSqlJs, { type SqlJsStatic } from 'sql.js';

let sqlJs: SqlJsStatic | undefined;

export async function loadSqlJs(): Promise<void> {
  sqlJs ??= await initSqlJs();
}

export function getSqlJs(): SqlJsStatic {
  if (!sqlJs) throw new Error('loadSqlJs must finish before getSqlJs is called');
  return sqlJs;
}
