import type { Position } from '@ar-clothing/contract';
import { useMutation } from '@tanstack/react-query';
import { currentLocation } from '@/services/device/location';

export function useCurrentLocation(onFound: (position: Position) => void) {
  const { mutate, isPending, data } = useMutation({
    mutationFn: currentLocation,
    onSuccess: (outcome) => outcome.status === 'found' && onFound(outcome.position),
  });
  return { locate: () => mutate(), locating: isPending, status: data?.status };
}
