import type { ChangeResult } from '@fairpenny/core/api/sync';
import type { ErrorBody } from '@fairpenny/core/errors';
import type { Row, ScopeKind, TableName } from '@fairpenny/core/tables';

export interface Scope {
  id: string;
  kind: ScopeKind;
  /** Who may read and write the scope. It follows the `userId` of its member rows. */
  userIds: string[];
  /** The highest stamp handed out in the scope, in microseconds. */
  clock: number;
}

export interface SyncTables {
  scopes: Scope;
  /** The rows of every table in the registry. No two rows of a scope share a stamp. */
  syncedRows: { scopeId: string; tableName: TableName; id: string; stamp: number; data: Row };
  answeredChanges: {
    userId: string;
    changeId: string;
    outcome: ChangeResult['outcome'];
    recorded: boolean;
    error: ErrorBody | null;
  };
  syncEpoch: { epoch: string };
}
