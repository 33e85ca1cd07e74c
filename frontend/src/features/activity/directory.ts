import { groupBy } from '@fairpenny/core/collections';
import type { TableName } from '@fairpenny/core/tables';
import { sql } from 'kysely';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { useRead } from '../../shared/store/hooks';
import { readBudgetNames } from '../budget/wordings';
import type { WordingContext } from './wording';

export interface Directory {
  /** `names` adds what only one entry refers to. */
  contextFor(scopeId: string, names?: Record<string, string>): WordingContext;
  scopeName(scopeId: string): string | undefined;
  rootTable(scopeId: string): TableName | undefined;
}

const tableIs = (table: TableName) => sql.lit(table).as('table');

/** The names and currencies that turn the ids in feed entries into words. Undefined while it loads. */
export function useDirectory(): Directory | undefined {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const { userId } = useSession();
  const { data } = useRead(['directory', i18n.language], async (db) => ({
    members: await db.selectFrom('members').selectAll().execute(),
    budgetNames: await readBudgetNames(db),
    scopes: await db
      .selectFrom('groups')
      .select(['id', 'name', 'currency', tableIs('groups')])
      .unionAll(
        db.selectFrom('households').select(['id', 'name', 'baseCurrency as currency', tableIs('households')]),
      )
      .unionAll(
        db
          .selectFrom('profiles')
          .select(['id', 'displayName as name', 'baseCurrency as currency', tableIs('profiles')]),
      )
      .execute(),
  }));

  return useMemo(() => {
    if (!data) return undefined;
    const scopes = new Map(data.scopes.map((scope) => [scope.id, scope]));
    const members = groupBy(data.members, (member) => member.scopeId);
    const known = new Map(
      [...data.members, ...data.budgetNames].map(({ scopeId, id, name }) => [scopeId + id, name]),
    );
    return {
      scopeName: (scopeId) => scopes.get(scopeId)?.name,
      rootTable: (scopeId) => scopes.get(scopeId)?.table,
      contextFor: (scopeId, names) => ({
        format,
        userId,
        members: members.get(scopeId) ?? [],
        currency: (scopes.get(scopeId) ?? scopes.get(userId))?.currency ?? 'EUR',
        nameOf: (id) => (id ? (names?.[id] ?? known.get(scopeId + id) ?? t('activity.unknown')) : ''),
      }),
    };
  }, [data, format, userId, t]);
}
