import { accounts } from './accounts';
import { groups } from './groups';
import type { Domain } from './services';
import { sync } from './sync';

export const DOMAINS: readonly Domain[] = [accounts, sync, groups];
