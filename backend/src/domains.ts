import { accounts } from './accounts';
import { banks } from './banks';
import { budgets } from './budgets';
import { comments } from './comments';
import { groups } from './groups';
import { invites } from './invites';
import { notifications } from './notifications';
import { photos } from './photos';
import { rates } from './rates';
import { statements } from './statements';
import { sync } from './sync';
import type { Domain } from './services';

export const DOMAINS: readonly Domain[] = [
  accounts,
  sync,
  groups,
  invites,
  rates,
  photos,
  comments,
  notifications,
  budgets,
  statements,
  banks,
];
