import type {ChildProfile} from '@pintoku/common';

/** Replaces the profile with `saved`'s id, or appends `saved`. */
export function upsertProfile(
  {profiles}: {profiles: ChildProfile[]},
  saved: ChildProfile,
): {profiles: ChildProfile[]} {
  const profilesById = new Map(
    [...profiles, saved].map(profile => [profile.id, profile]),
  );
  return {profiles: [...profilesById.values()]};
}
