import { useQuery } from '@tanstack/react-query';

/** Loads code once for as long as it is on screen. Unlike with `lazy`, a failed download can be tried again. */
export function useLoaded<Loaded>(name: string, load: () => Promise<Loaded>) {
  return useQuery({ queryKey: [name], queryFn: load, staleTime: 'static', gcTime: 0 });
}
