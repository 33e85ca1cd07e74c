// A device runs this when a person saves, and the server runs it again when the change arrives. The rule is
// the same, so the two differ only where somebody else got there first.
import type { Change } from '../api/sync';
import { AppError } from '../errors';
import { computedId } from '../ids';
import { definitionOf, type RootRow, type Row, type TableDefinition } from '../tables';
import { DECIDE, type Decision } from './decide';
import { activityFor } from './history';

export interface WriteContext {
  current: Row | undefined;
  root: RootRow | undefined;
  actorId: string;
  now: number;
}

export interface Application {
  outcome: Decision['outcome'];
  /** Missing when the stored row stays as it is. */
  row?: Row;
  activities: Row<'activities'>[];
}

/** Includes the user, so that nobody can overwrite another's entry by reusing their change id. */
export const activityIdOf = (changeId: string, actorId: string): string => computedId(actorId, changeId);

export const isByRule = ({ op }: Change): boolean => op === 'generate' || op === 'retract';

function assertMayWrite(
  definition: TableDefinition<object>,
  change: Change,
  { current, root, actorId }: WriteContext,
): void {
  const { writer } = definition;
  if (writer === 'server' || (isByRule(change) && !definition.generated)) throw new AppError('forbidden');
  if (writer === 'author' && current && current.createdBy !== actorId) throw new AppError('author_only');
  if (definition.root && change.rowId !== change.scopeId) throw new AppError('invalid_row');
  if (!definition.root && !root) throw new AppError('no_access');
  if (!definition.root && root?.deleted && change.op !== 'offer') throw new AppError('scope_deleted');
}

/** Replaces the fields that a device has no say in. */
function trusted(definition: TableDefinition<object>, content: object, current: Row | undefined): object {
  const { serverFields = {}, fixedFields = [] } = definition;
  if (!current) return definition.serverFields ? { ...content, ...serverFields } : content;
  const kept = [...Object.keys(serverFields), ...fixedFields] as (keyof Row)[];
  const edit = { ...content, ...Object.fromEntries(kept.map((name) => [name, current[name]])) };
  return definition.rebase?.(edit, current) ?? edit;
}

function activitiesOf(
  change: Change,
  { kind, overruled }: Decision,
  row: Row | undefined,
  context: WriteContext,
): Row<'activities'>[] {
  const { table } = change;
  const { history } = definitionOf(table);
  const { current, actorId, now } = context;
  if (!history || (current ? history.creationOnly : row && history.arrivesQuietly?.(row))) return [];

  const id = activityIdOf(change.id, actorId);
  const at = Math.min(change.updatedAt, now);
  const activities: Row<'activities'>[] = [];
  if (overruled) {
    const loser = overruled as Row;
    const loserId = row ? computedId(id, 'overruled') : id;
    activities.push(
      activityFor({
        id: loserId,
        kind: 'overruled',
        table,
        before: row ?? current,
        after: loser,
        actorId: loser.updatedBy,
        at: now,
      }),
    );
  }
  if (row && kind) {
    const before = kind === 'edited' || kind === 'recovered' ? current : undefined;
    activities.push(
      activityFor({
        id,
        kind,
        table,
        before,
        after: row,
        at,
        ...(isByRule(change) ? { actorId: null, senderId: actorId } : { actorId }),
      }),
    );
  }
  return activities;
}

/** Decides what a change does to a row. `content` is its parsed payload. Throws an `AppError` to refuse it. */
export function applyChange(change: Change, content: object, context: WriteContext): Application {
  const definition = definitionOf(change.table);
  const { current, root, actorId, now } = context;
  assertMayWrite(definition, change, context);
  if ([content, current].some((state) => state && definition.isDerived?.(state)))
    throw new AppError('forbidden');

  const decision = DECIDE[change.op]({
    change,
    content: trusted(definition, content, current),
    current,
    actorId,
    now,
  });
  const row = (decision.row?.deleted ? { ...decision.row, ...definition.erasedOnDelete } : decision.row) as
    Row | undefined;
  if (row) definition.check?.({ row, previous: current, root, actorId });
  return { outcome: decision.outcome, row, activities: activitiesOf(change, decision, row, context) };
}
