import {useQuery} from '@tanstack/react-query';
import {useSession} from '../screens/Contexts/SessionContext';
import type {Media} from '../storage/MediaCache';

/** The local URI of a photo or audio file; null while it loads and when it is unavailable. */
export function useMediaUri(media: Media): string | null {
  const session = useSession();
  const {data = null} = useQuery({
    queryKey: ['media', media],
    queryFn: () => session.media.loadUri(media),
    refetchOnWindowFocus: false,
  });
  return data;
}
