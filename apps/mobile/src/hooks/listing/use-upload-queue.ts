import type { UploadPurpose } from '@ar-clothing/contract';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { PickedPicture } from '@/services/device/imagePicker';
import { uploadPicture } from '@/services/mediaService';
import { messageOf } from '@/utils/errors';

type Job = { id: number; purpose: UploadPurpose; picture: PickedPicture; problem?: string };

/** A picture that is waiting, on its way, or failed with a `problem`. */
export type Upload = Job & { progress: number; retry: () => void; remove: () => void };

/** Uploads pictures one at a time, so that they arrive in the order picked. */
export function useUploadQueue(onUploaded: (purpose: UploadPurpose, key: string) => void) {
  const [jobs, setJobs] = useState<Job[]>([]);
  const [sent, setSent] = useState<{ job: Job; fraction: number }>();
  const nextId = useRef(0);
  const current = jobs.find((job) => !job.problem);
  const reportUploaded = useEffectEvent(onUploaded);

  const remove = (id: number) => setJobs((all) => all.filter((job) => job.id !== id));
  const mark = (id: number, problem?: string) =>
    setJobs((all) => all.map((job) => (job.id === id ? { ...job, problem } : job)));

  useEffect(() => {
    if (!current) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) => setSent({ job: current, fraction });
    uploadPicture(current.purpose, current.picture, { signal, onProgress }).then(
      (key) => {
        if (signal.aborted) return;
        reportUploaded(current.purpose, key);
        remove(current.id);
      },
      (error) => !signal.aborted && mark(current.id, messageOf(error)),
    );
    return () => controller.abort();
  }, [current]);

  return {
    uploads: jobs.map((job): Upload => ({
      ...job,
      progress: sent?.job === job ? sent.fraction : 0,
      retry: () => mark(job.id, undefined),
      remove: () => remove(job.id),
    })),
    add(purpose: UploadPurpose, pictures: PickedPicture[]) {
      const added = pictures.map((picture) => ({ id: nextId.current++, purpose, picture }));
      setJobs((all) => [...all, ...added]);
    },
  };
}

export type UploadQueue = ReturnType<typeof useUploadQueue>;
