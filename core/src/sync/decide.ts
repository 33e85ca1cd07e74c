import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import type { Change, Operation } from '../api/sync';
import { AppError } from '../errors';
import { field, GENERATED, type ActivityKind, type RowMeta } from '../tables';
import { parseOrRefuse } from './content';
import { hasMovedOut, passageFor, passageOf } from './passages';

export interface Contest {
  change: Change;
  /** The change's content, with the fields that a device may not set already put right. */
  content: object;
  current: RowMeta | undefined;
  actorId: string;
  now: number;
}

export interface Decision {
  outcome: 'applied' | 'stale';
  /** The row to store. Missing when the stored one stays as it is. */
  row?: RowMeta;
  kind?: ActivityKind;
  /** An edit that lost to another, whichever of the two arrived first. */
  overruled?: RowMeta;
}

const STALE: Decision = { outcome: 'stale' };
const ALREADY_SO: Decision = { outcome: 'applied' };

/** A stamp from the future is pulled back to now, so that a wrong clock cannot outrank later edits. */
const stampOf = ({ change, now }: Contest): number =>
  Math.max(Math.min(change.updatedAt, now), GENERATED + 1);

function written(contest: Contest): RowMeta {
  const { change, content, current, actorId } = contest;
  return {
    id: change.rowId,
    scopeId: change.scopeId,
    version: change.id,
    deleted: false,
    createdAt: current?.createdAt ?? stampOf(contest),
    createdBy: current ? current.createdBy : actorId,
    updatedAt: stampOf(contest),
    updatedBy: actorId,
    ...content,
  };
}

const changesNothing = ({ content, current }: Contest): boolean =>
  isEqual({ ...current, ...content }, current);

function create(contest: Contest): Decision {
  const hasMovedIn = passageOf(contest.content) === 'movedIn';
  // An edit of a row whose move was refused must not bring it here after all.
  if (hasMovedIn && contest.change.baseVersion !== null) throw new AppError('overruled');
  return { outcome: 'applied', row: written(contest), kind: hasMovedIn ? 'movedIn' : 'created' };
}

function save(contest: Contest): Decision {
  const { change, current } = contest;
  const isMovingIn = change.baseVersion === null && passageOf(contest.content) === 'movedIn';
  if (!current || (current.deleted && isMovingIn)) return create(contest);
  const row = written(contest);
  if (changesNothing(contest) && (current.deleted || current.updatedAt !== GENERATED))
    return current.deleted ? STALE : ALREADY_SO;

  const sawCurrent = change.baseVersion === current.version || current.updatedAt === GENERATED;
  if (current.deleted || (!sawCurrent && change.updatedAt < current.updatedAt))
    return { outcome: 'stale', overruled: row };
  return {
    outcome: 'applied',
    row: { ...row, updatedAt: Math.max(row.updatedAt, current.updatedAt) },
    kind: changesNothing(contest) ? undefined : 'edited',
    overruled: sawCurrent ? undefined : current,
  };
}

/** Leaves content and version alone, so that a deletion and its Undo cannot wipe out someone's edit. */
function setDeleted(contest: Contest, deleted: boolean): Decision {
  const { change, content, current, actorId } = contest;
  const passage = passageFor(content, deleted);
  // The device has a row that never arrived, as after a move that was refused.
  if (!current && 'passage' in content && change.baseVersion !== null) throw new AppError('overruled');
  if (!current)
    return deleted ? { outcome: 'applied', row: { ...written(contest), deleted } } : create(contest);
  if (hasMovedOut(current) && (deleted ? passage === 'movedOut' : passage !== 'movedIn'))
    throw new AppError('overruled');
  if (current.deleted === deleted && current.updatedAt !== GENERATED && passage !== 'movedOut')
    return ALREADY_SO;
  if (change.updatedAt < current.updatedAt && passage !== 'movedIn') return STALE;

  const row = {
    ...current,
    ...('passage' in content && { passage }),
    deleted,
    updatedAt: stampOf(contest),
    updatedBy: actorId,
  };
  if (passage === 'unimported') return { outcome: 'applied', row };
  if (passage === 'movedIn' || passage === 'movedOut') return { outcome: 'applied', row, kind: passage };
  return { outcome: 'applied', row, kind: deleted ? 'deleted' : 'restored' };
}

function generate(contest: Contest, deleted: boolean): Decision {
  const { change, current } = contest;
  if (current && (current.updatedAt !== GENERATED || current.version !== change.baseVersion)) return STALE;
  const row = { ...written(contest), deleted, createdBy: null, updatedAt: GENERATED, updatedBy: null };
  const shown = current && !current.deleted;
  if (deleted) return { outcome: 'applied', row, kind: shown ? 'deleted' : undefined };
  return shown && changesNothing(contest)
    ? ALREADY_SO
    : { outcome: 'applied', row, kind: shown ? 'edited' : 'created' };
}

const heldMeta = z.object({
  version: field.id,
  deleted: z.boolean(),
  createdAt: field.moment,
  createdBy: field.id.nullable(),
  updatedBy: field.id.nullable(),
});

function offer(contest: Contest): Decision {
  const { change, current, actorId, now } = contest;
  const held = parseOrRefuse(heldMeta, change.payload);
  // A device is believed about what its own user wrote, and about nobody else.
  const ifActor = (userId: string | null): string | null => (userId === actorId ? actorId : null);
  const createdBy = current?.createdBy ?? ifActor(held.createdBy);

  const isNews =
    !current ||
    (change.updatedAt > current.updatedAt &&
      (held.version !== current.version || held.deleted !== current.deleted));
  if (!isNews)
    return createdBy === current.createdBy ? STALE : { outcome: 'applied', row: { ...current, createdBy } };
  const row = {
    ...written(contest),
    version: held.version,
    deleted: held.deleted,
    createdAt: current?.createdAt ?? Math.min(held.createdAt, now),
    createdBy,
    updatedAt: Math.min(change.updatedAt, now),
    updatedBy: ifActor(held.updatedBy),
  };
  return { outcome: 'applied', row, kind: current || !held.deleted ? 'recovered' : undefined };
}

export const DECIDE: Record<Operation, (contest: Contest) => Decision> = {
  save,
  delete: (contest) => setDeleted(contest, true),
  restore: (contest) => setDeleted(contest, false),
  generate: (contest) => generate(contest, false),
  retract: (contest) => generate(contest, true),
  offer,
};
