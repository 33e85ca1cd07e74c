import type { MemberTotals } from '@fairpenny/core/settling';
import { syncedTable } from './syncedTable';

export interface GroupTables {
  /** Running sums, so that a balance costs the same in a group's tenth year as in its first week. */
  memberTotals: MemberTotals & { scopeId: string };
}

export const groups = [
  syncedTable(
    'profiles',
    `displayName text not null, baseCurrency text not null, monthStartDay integer not null, country text,
     iban text, email text not null, emailConfirmed boolean not null, totpEnabled boolean not null`,
  ),
  syncedTable('households', 'name text not null, baseCurrency text not null, monthStartDay integer not null'),
  syncedTable(
    'groups',
    `name text not null, type text not null, currency text not null, openUntilRepaid boolean not null,
     startDate text, endDate text, defaultSplit json`,
  ),
  syncedTable(
    'members',
    `name text not null, userId text, formerUserId text, joinedAt integer, bankAccount json, erased boolean not null,
     claimed boolean not null, active boolean not null, position integer not null`,
  ),
  syncedTable(
    'departures',
    `fromScopeId text not null, memberId text not null, userId text not null, joinedAt integer,
     wrongClaim boolean not null, mayErase boolean not null`,
  ),
  syncedTable('groupPreferences', 'archived boolean not null, muted boolean not null'),
  `create table memberTotals (
     scopeId text not null, memberId text not null, paidMinor integer not null, shareMinor integer not null,
     sentMinor integer not null, receivedMinor integer not null, primary key (scopeId, memberId)
   );`,
].join('\n');
