import type { Domain } from '../services';
import { commentRules } from './syncRules';

export const comments: Domain = { syncRules: commentRules };
