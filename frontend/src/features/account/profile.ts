import type { Content, Row } from '@fairpenny/core/tables';
import { createContext, use } from 'react';
import { useRead, type Loading } from '../../shared/store/hooks';
import type { Store } from '../../shared/store/store';

export type Profile = Row<'profiles'>;

export const ProfileContext = createContext<Profile | null>(null);

/** Null until the first sync has brought it. */
export function useStoredProfile(): Loading<Profile | null> {
  return useRead(
    ['profile'],
    async (db) => (await db.selectFrom('profiles').selectAll().executeTakeFirst()) ?? null,
  );
}

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('The profile has not arrived yet');
  return profile;
}

export function updateProfile(store: Store, changes: Partial<Content<'profiles'>>): Promise<Profile> {
  return store.edit(async (edit) =>
    edit.save('profiles', {
      ...(await edit.db.selectFrom('profiles').selectAll().executeTakeFirstOrThrow()),
      ...changes,
    }),
  );
}
