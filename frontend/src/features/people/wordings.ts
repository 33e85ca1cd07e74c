import { t } from 'i18next';
import type { Wordings } from '../activity/wording';

/** The feed has no entry for a request. This names one that the server refused. */
export const peopleWordings: Wordings = { departures: { subject: () => t('people.departureRequest') } };
