import { placeOf, type Member } from '@fairpenny/core/members';
import type { TableName } from '@fairpenny/core/tables';
import { t } from 'i18next';
import { budgetWordings } from '../budget/wordings';
import { repeatingExpenseWordings } from '../expenses/wordings';
import { peopleWordings } from '../people/wordings';
import { groupWordings } from './groupWordings';
import type { Activity, Actor, Wording, WordingContext } from './wording';

export interface Difference {
  label: string;
  before: string;
  after: string;
}

export interface Description {
  sentence: string;
  amount: string | undefined;
  /** Missing when a rule or the server acted, and in a personal budget. */
  actor: Member | undefined;
  differences: Difference[];
}

const WORDINGS = { ...groupWordings, ...peopleWordings, ...repeatingExpenseWordings, ...budgetWordings };

export function wordingOf(table: TableName): Wording<TableName> {
  return (
    (WORDINGS[table] as Wording<TableName> | undefined) ?? { subject: () => t('activity.subjects.setting') }
  );
}

function differencesOf({ refTable, before, after }: Activity, context: WordingContext): Difference[] {
  const { fields } = wordingOf(refTable);
  if (!before || !fields) return [];
  const earlier = fields(before, context);
  return Object.entries(fields(after, context))
    .map(([label, text]) => ({ label, before: earlier[label] ?? '', after: text }))
    .filter((difference) => difference.before !== difference.after);
}

export function describeActivity(activity: Activity, context: WordingContext): Description {
  const { kind, createdBy, after } = activity;
  const wording = wordingOf(activity.refTable);
  const member = placeOf(createdBy, context.members);
  const sender = placeOf(activity.updatedBy, context.members);
  const nobody = sender
    ? t('activity.byRule', { name: sender.name })
    : t(createdBy ? 'common.someone' : 'common.appName');
  const actor: Actor =
    createdBy === context.userId
      ? { actor: t('common.you'), context: 'me' }
      : { actor: member?.name ?? nobody, context: undefined };
  return {
    sentence:
      wording.sentence?.(activity, actor, context) ??
      t(`activity.${kind}`, { ...actor, subject: wording.subject(after, context) }),
    amount: wording.amount?.(after, context),
    actor: member,
    differences: differencesOf(activity, context),
  };
}
