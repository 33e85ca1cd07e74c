import account from './account.json';
import activity from './activity.json';
import auth from './auth.json';
import budget from './budget.json';
import charts from './charts.json';
import comments from './comments.json';
import common from './common.json';
import currencies from './currencies.json';
import errors from './errors.json';
import expenses from './expenses.json';
import groups from './groups.json';
import households from './households.json';
import imports from './imports.json';
import ledger from './ledger.json';
import notifications from './notifications.json';
import people from './people.json';
import receipts from './receipts.json';
import settings from './settings.json';
import settling from './settling.json';
import splitwise from './splitwise.json';
import sync from './sync.json';
import trips from './trips.json';
import validation from './validation.json';

export default {
  account,
  activity,
  auth,
  budget,
  charts,
  comments,
  common,
  currencies,
  errors,
  expenses,
  groups,
  households,
  imports,
  ledger,
  notifications,
  people,
  receipts,
  settings,
  settling,
  sync,
  splitwise,
  trips,
  validation,
};
