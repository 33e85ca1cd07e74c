import type { z } from 'zod';

/** In the order in which the server locks them. */
export const SCOPE_KINDS = ['group', 'household', 'user'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

/** What every synced row carries beside its content. A row is identified by scope, table and id together. */
export interface RowMeta {
  id: string;
  /** The user, group or household that the row belongs to for life. */
  scopeId: string;
  /** The id of the change that made this state of the row. */
  version: string;
  deleted: boolean;
  createdAt: number;
  createdBy: string | null;
  /** `GENERATED` while no person has touched the row. */
  updatedAt: number;
  updatedBy: string | null;
}

/** The `updatedAt` of a row made by a rule, so that it loses to anything a person does. */
export const GENERATED = 0;

export interface WriteCheck<Content> {
  row: Content & RowMeta;
  previous: (Content & RowMeta) | undefined;
  /** The profile, group or household row of the scope. Missing only while the scope is being created. */
  root: (RowMeta & { currency?: string }) | undefined;
  actorId: string;
}

export interface TableDefinition<Content> {
  /** The kinds of scope that may hold these rows. */
  scopes: readonly ScopeKind[];
  /** Set on the table whose one row describes its scope. That row's id is the scope's id. */
  root?: true;
  /** The row without its `RowMeta`. */
  schema: z.ZodType<Content>;
  /** Who may change a row: anyone in its scope, only the user who made it, or only the server. */
  writer: 'member' | 'author' | 'server';
  /** Set where rules, and not only people, make rows. */
  generated?: true;
  /** Tells the rows that follow from other rows. No device may send one. */
  isDerived?(row: NoInfer<Content>): boolean;
  /** Fields that the server never takes from a device, with their values in a new row. */
  serverFields?: Partial<NoInfer<Content>>;
  /** Fields that no change from a device alters once the row exists. */
  fixedFields?: readonly (keyof NoInfer<Content>)[];
  /** Carries into an incoming edit what the server has settled since the device last saw the row. */
  rebase?(edit: NoInfer<Content>, current: NoInfer<Content>): NoInfer<Content>;
  /** What deleting a row overwrites, for content that must not outlive it. */
  erasedOnDelete?: Partial<NoInfer<Content>>;
  /** Ids of rows in the same scope that must exist, deleted or not, by table. */
  references?(row: NoInfer<Content>): Record<string, (string | null)[]>;
  /** Throws an `AppError` to refuse a write. Runs on the device and again on the server. */
  check?(write: WriteCheck<NoInfer<Content>>): void;
  /**
   * Puts changes into the scope's activity feed. Without it, the last write wins and nothing is kept, which
   * suits only settings and markers.
   */
  history?: {
    /** What an entry keeps of a row that was created, deleted or restored. An edit keeps both rows whole. */
    headline: readonly (keyof NoInfer<Content>)[];
    /** Fields that no entry keeps, because their owner must be able to withdraw them. */
    omits?: readonly (keyof NoInfer<Content>)[];
    /** Records that a row was made and nothing more, so that the feed never holds its earlier content. */
    creationOnly?: true;
    /** Rows that arrive in bulk, and whose creation the feed leaves out. */
    arrivesQuietly?(row: NoInfer<Content> & RowMeta): boolean;
  };
}

export const defineTable = <Content>(definition: TableDefinition<Content>): TableDefinition<Content> =>
  definition;
