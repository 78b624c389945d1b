import { isUnderWay, TRYON } from '@ar-clothing/contract';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { usePagedQuery } from '@/hooks/ui/use-paged-query';
import { adoptJob, deleteJob } from '@/services/tryOnAttempts';
import { tryOnKeys, tryOnService } from '@/services/tryOnService';
import { isResult } from '@/utils/tryOn/looks';

export const useTryOnAllowance = () =>
  useQuery({ queryKey: tryOnKeys.allowance, queryFn: tryOnService.allowance });

/** What has been drawn on a stored photo, newest first, and what it was found unable to show. */
export function usePhotoRecord(photoKey: string | undefined) {
  const { data: jobs = [] } = useQuery({
    queryKey: tryOnKeys.onPhoto(photoKey),
    queryFn: photoKey ? () => tryOnService.jobsOnPhoto(photoKey) : skipToken,
  });
  return { results: jobs.filter(isResult), unfitKinds: jobs.flatMap((job) => job.unfitKinds) };
}

export function useMyTryOns() {
  const jobs = usePagedQuery({
    queryKey: tryOnKeys.jobs,
    fetchPage: (cursor) => tryOnService.jobs({ cursor }),
    enabled: useIsFocused(),
    refetchInterval: ({ state }) =>
      state.data?.pages[0].items.some(isUnderWay) ? TRYON.pollMs : false,
  });
  return { jobs, open: adoptJob, remove: useMutation({ mutationFn: deleteJob }) };
}
