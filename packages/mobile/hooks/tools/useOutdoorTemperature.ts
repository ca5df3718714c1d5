import { useQuery } from '@tanstack/react-query';
import { api } from '../../services/api/api';
import { parts } from '../../services/parts';

/** Whole degrees, or why there are none. */
export type TemperatureReading = number | 'reading' | 'denied' | 'failed';

async function readTemperature(): Promise<TemperatureReading> {
  const position = await parts().location.currentPosition();
  if (position === 'denied') return position;
  const { celsius } = await api.getWeather({ query: position });
  return celsius === null ? 'failed' : Math.round(celsius);
}

export function useOutdoorTemperature(): { reading: TemperatureReading; readAgain: () => unknown } {
  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['outdoorTemperature'],
    queryFn: readTemperature,
    networkMode: 'always',
    retry: false,
    // Closing the permission dialog foregrounds the app, which refetches every query that is not
    // static. That would open the dialog again.
    staleTime: 'static',
    gcTime: 0,
  });
  if (isFetching) return { reading: 'reading', readAgain: refetch };
  return { reading: isError ? 'failed' : (data ?? 'failed'), readAgain: refetch };
}
