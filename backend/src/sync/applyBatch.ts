import type { Change, ChangeResult, SentChange } from '@fairpenny/core/api/sync';
import { AppError } from '@fairpenny/core/errors';
import { applyChange, parseContent, referencesOf, type RowRef } from '@fairpenny/core/sync';
import { definitionOf, isTableName, ROOT_TABLES, type TableName } from '@fairpenny/core/tables';
import type { Guard, SyncRules } from './rules';
import type { Work } from './work';

interface ParsedChange {
  change: Change;
  content: object;
  references: RowRef[];
}

function parse(sent: SentChange): ParsedChange {
  const { table } = sent;
  if (!isTableName(table)) throw new AppError('invalid_row');
  const change = { ...sent, table };
  const content = parseContent(table, change.payload);
  return { change, content, references: referencesOf(change, content) };
}

function rowsNeededBy({ change, references }: ParsedChange): RowRef[] {
  const { scopeId } = change;
  const roots = definitionOf(change.table).scopes.map((kind) => ({
    table: ROOT_TABLES[kind],
    scopeId,
    rowId: scopeId,
  }));
  return [change, ...roots, ...references];
}

/** The first row of a new group or household brings its scope into being. */
async function openScopeIfNew(work: Work, change: Change, actorId: string): Promise<boolean> {
  const {
    root,
    scopes: [kind],
  } = definitionOf(change.table);
  const opens =
    root && kind && kind !== 'user' && change.baseVersion === null && !(await work.scope(change.scopeId));
  if (opens) work.createScope(change.scopeId, kind, actorId);
  return Boolean(opens);
}

async function applyOne(
  work: Work,
  rules: readonly SyncRules[],
  actorId: string,
  parsed: ParsedChange,
): Promise<ChangeResult> {
  const { change, content, references } = parsed;
  const { table, scopeId } = change;
  const scope = await work.enter(scopeId, actorId);
  if (!definitionOf(table).scopes.includes(scope.kind)) throw new AppError('forbidden');
  for (const reference of references) {
    if (!(await work.get(reference.table, scopeId, reference.rowId))) throw new AppError('missing_reference');
  }

  const previous = await work.get(table, scopeId, change.rowId);
  const applied = applyChange(change, content, {
    current: previous,
    root: await work.root(scopeId),
    actorId,
    now: work.now,
  });
  let { row } = applied;
  if (row) {
    for (const { guards } of rules) {
      const guard = guards?.[table] as Guard<TableName> | undefined;
      if (guard) row = await guard({ work, row, previous, actorId });
    }
    await work.put(table, row);
  }
  for (const activity of applied.activities) work.add('activities', activity);
  return { id: change.id, outcome: applied.outcome, recorded: applied.activities.length > 0 };
}

/** A row that arrived in one scope while a later edit keeps it in the other would count twice. */
function isHalfAMove(batch: SentChange[], results: ChangeResult[]): boolean {
  const spansScopes = batch.some((change) => change.scopeId !== batch[0]?.scopeId);
  return (
    spansScopes &&
    batch.some((change, index) => change.op === 'delete' && results[index]?.outcome === 'stale')
  );
}

/** Changes that were saved together. */
export interface Batch {
  actorId: string;
  sent: SentChange[];
  parsed: ParsedChange[] | AppError;
  /** The rows that applying it will read. */
  needs: RowRef[];
}

export function parseBatch(actorId: string, sent: SentChange[]): Batch {
  try {
    const parsed = sent.map(parse);
    return { actorId, sent, parsed, needs: parsed.flatMap(rowsNeededBy) };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { actorId, sent, parsed: error, needs: [] };
  }
}

/** If one change is refused, all are. */
export async function applyBatch(
  work: Work,
  rules: readonly SyncRules[],
  { actorId, sent, parsed }: Batch,
): Promise<ChangeResult[]> {
  try {
    if (parsed instanceof AppError) throw parsed;
    return await work.atomically(async () => {
      const results: ChangeResult[] = [];
      const opened: string[] = [];
      for (const entry of parsed) {
        if (await openScopeIfNew(work, entry.change, actorId)) opened.push(entry.change.scopeId);
        results.push(await applyOne(work, rules, actorId, entry));
      }
      for (const scopeId of opened) {
        const places = await work.list('members', scopeId, { userId: actorId });
        if (places.length === 0) throw new AppError('no_access');
      }
      if (isHalfAMove(sent, results)) throw new AppError('overruled');
      return results;
    });
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return sent.map(({ id }) => ({ id, outcome: 'rejected', recorded: false, error: error.toBody() }));
  }
}
