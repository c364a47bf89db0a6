import { sql } from 'drizzle-orm';
import type { Compound } from '@/core/model';
import type { Database } from './database';
import { findRow } from './rows';
import { compounds } from './schema';

/** Every compound, archived ones included, ordered by name. */
export function listCompounds(database: Database): Compound[] {
  return database
    .select()
    .from(compounds)
    .orderBy(sql`${compounds.name} COLLATE NOCASE`, compounds.id)
    .all();
}

export function findCompound(database: Database, id: string): Compound | null {
  return findRow(database, compounds, id);
}
