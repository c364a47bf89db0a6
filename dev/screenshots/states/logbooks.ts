/** The logbooks that most states start from. */
export const FRESH_INSTALL = { scenario: null } as const;
export const EMPTY = { scenario: 'empty' } as const;
export const EMPTY_PRO = { scenario: 'empty', hasPro: true } as const;
export const FREE = { scenario: 'glp1' } as const;
export const PRO = { scenario: 'trt', hasPro: true } as const;

/** Makes every read of `tableName` fail. */
export function breakTable(tableName: string): { sql: string; isFailure: true } {
  return { sql: `ALTER TABLE ${tableName} RENAME TO unreadable`, isFailure: true };
}
