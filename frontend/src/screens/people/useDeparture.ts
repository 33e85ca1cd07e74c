import type { Member } from '@fairpenny/core/members';
import { useTranslation } from 'react-i18next';
import type { Roster } from '../../features/people/roster';
import { depart } from '../../features/people/writes';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { confirm, notify, useAction } from '../../shared/ui';
import { departureQuestion } from './departureQuestion';

/** Asks, then ends the stay of whoever holds the place. */
export function useDeparture(
  roster: Roster,
  place: Member,
  onDone?: () => void,
): (how: { wrongClaim: boolean }) => void {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { store } = useSession();
  return useAction(async (how: { wrongClaim: boolean }) => {
    if (!(await confirm(departureQuestion(roster, place, how.wrongClaim)))) return;
    await depart(store, place, how);
    onDone?.();
    if (place.id !== roster.me.id)
      return notify(
        t(how.wrongClaim ? 'people.depart.undone' : 'people.depart.removed', { name: place.name }),
      );

    notify(t('people.depart.left', { scope: roster.root.name }));
    if (roster.kind === 'group') navigator.popTo('Home', { screen: 'Groups' });
    else navigator.popTo('Households');
  }).run;
}
