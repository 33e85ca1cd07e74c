import { Readable } from 'node:stream';
import { STARTING_IDS } from '@fairpenny/core/budgeting';
import { unique } from '@fairpenny/core/collections';
import { ROOT_TABLES, TABLE_NAMES, type RootRow } from '@fairpenny/core/tables';
import JSZip from 'jszip';
import type { Database } from '../../database/tables';
import type { Services } from '../../services';
import { findRow, listRows, scopesOf } from '../../sync/queries';
import type { Scope } from '../../sync/tables';
import { AUTHORED_TABLES } from '../authoredTables';
import { formerPlacesOf } from '../erasure/formerPlaces';
import { holderOf } from '../erasure/names';
import { readUser } from '../users';
import { columnsOf, type Legend } from './cells';
import { accountFacts } from './facts';
import { csvFile, jsonFile } from './files';
import { GUIDES } from './guide';
import { pagesOf, selectRows, type Selection } from './pages';

const NAMED_TABLES = TABLE_NAMES.filter((table) => columnsOf(table).includes('name'));

async function namesIn(db: Database, selections: readonly Selection[]): Promise<Map<string, string>> {
  const names = new Map(Object.entries(STARTING_IDS).map(([category, id]) => [id, category]));
  for (const { table, scopeId } of selections.filter(({ table }) => NAMED_TABLES.includes(table))) {
    for (const row of await listRows(db, table, scopeId)) {
      if (!('name' in row) || !row.name) continue;
      const holder = 'formerUserId' in row && holderOf(row);
      names.set(row.id, row.name);
      if (holder) names.set(holder, row.name);
    }
  }
  return names;
}

/** Only letters and digits of a name reach the path. The id tells two groups of one name apart. */
function folderOf({ id, kind }: Scope, root: RootRow): string {
  if (!('name' in root)) return 'personal';
  return `${kind}s/${[...(root.name.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []), id.slice(0, 8)].join('-')}`;
}

/** A zip file of everything that the user has. Rows are read while it is sent, and never held all at once. */
export async function exportAccount({ db, settings }: Services, userId: string): Promise<Readable> {
  const user = await readUser(db, userId);
  const serverUrl = settings.publicUrl;
  const zip = new JSZip()
    .file('README.txt', GUIDES[user.language])
    .file('account.json', JSON.stringify(await accountFacts(db, user), null, 2));

  function add(folder: string, selections: readonly Selection[], legend: Legend): void {
    const bytes = (text: AsyncIterable<string>): Readable => Readable.from(text, { objectMode: false });
    for (const selection of selections) {
      const { table } = selection;
      zip.file(`${folder}/${table}.csv`, bytes(csvFile(table, pagesOf(db, selection), legend)));
      zip.file(`${folder}/json/${table}.json`, bytes(jsonFile(pagesOf(db, selection))));
    }
  }

  const scopes = await scopesOf(db, userId);
  for (const scope of scopes) {
    const root = await findRow(db, ROOT_TABLES[scope.kind], scope.id, scope.id);
    if (!root) continue;
    const selections = await selectRows(db, scope.id);
    const names = await namesIn(db, selections);
    if ('displayName' in root) names.set(userId, root.displayName);
    const currency = 'currency' in root ? root.currency : root.baseCurrency;
    add(folderOf(scope, root), selections, { names, currency, serverUrl });
  }

  for (const scopeId of unique((await formerPlacesOf(db, userId)).map((place) => place.scopeId))) {
    if (scopes.some(({ id }) => id === scopeId)) continue;
    const written = (await selectRows(db, scopeId, userId)).filter(({ table }) =>
      AUTHORED_TABLES.includes(table),
    );
    add(`left/${scopeId}`, written, { names: new Map(), currency: '', serverUrl });
  }

  const options = { streamFiles: true, compression: 'DEFLATE', compressionOptions: { level: 1 } } as const;
  return new Readable().wrap(zip.generateNodeStream(options));
}
