import AsyncStorage from '@react-native-async-storage/async-storage';
import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {z} from 'zod';

/** In the order that the speed button steps through them. */
const PLAYBACK_RATES = [1, 1.25, 0.75] as const;

const STORAGE_KEY = 'pintoku/playerPreferences';
const QUERY_KEY = [STORAGE_KEY];

const preferencesSchema = z.object({
  version: z.literal(1),
  rate: z.literal(PLAYBACK_RATES),
  isQuiet: z.boolean(),
});
type PlayerPreferences = z.infer<typeof preferencesSchema>;

const DEFAULT_PREFERENCES: PlayerPreferences = {
  version: 1,
  rate: 1,
  isQuiet: false,
};

async function readPreferences(): Promise<PlayerPreferences> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null
    ? DEFAULT_PREFERENCES
    : preferencesSchema.parse(JSON.parse(json));
}

/** The speed and quiet mode, remembered on this device. */
export function usePlayerPreferences() {
  const queryClient = useQueryClient();
  const {data: preferences = DEFAULT_PREFERENCES, isPending} = useQuery({
    queryKey: QUERY_KEY,
    queryFn: readPreferences,
    staleTime: Infinity,
  });
  const {mutate} = useMutation({
    onMutate: (updated: PlayerPreferences) =>
      queryClient.setQueryData(QUERY_KEY, updated),
    mutationFn: updated =>
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(updated)),
  });
  return {
    ...preferences,
    isLoaded: !isPending,
    toggleQuietMode: () =>
      mutate({...preferences, isQuiet: !preferences.isQuiet}),
    selectNextRate: () =>
      mutate({
        ...preferences,
        rate: PLAYBACK_RATES[
          (PLAYBACK_RATES.indexOf(preferences.rate) + 1) % PLAYBACK_RATES.length
        ],
      }),
  };
}
