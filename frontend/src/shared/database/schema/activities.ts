import { syncedTable } from './syncedTable';

export const activities = [
  syncedTable(
    'activities',
    'kind text not null, refTable text not null, refId text not null, "before" json, "after" json not null',
  ),
  'create index activitiesByTime on activities (createdAt);',
  'create index activitiesByScope on activities (scopeId, createdAt);',
  'create index activitiesBySubject on activities (scopeId, refId, createdAt);',
  "create index lostEdits on activities (createdBy, createdAt) where kind = 'overruled';",
  "create index lapses on activities (scopeId, createdAt) where kind = 'lapsed';",
].join('\n');
