import { type GarmentKind, hangsFromShoulders, TRYON } from '@ar-clothing/contract';
import { format, formatDistanceToNowStrict } from 'date-fns';
import type { Ending, Halt } from './attempt';

export const TITLE = 'Photo try-on';

export const OFFLINE_MESSAGE =
  'Try-on needs a connection. It will work again as soon as you are back online.';

export const FRAMING: Record<GarmentKind, string> = {
  top: 'Head to hips in view',
  dress: 'Head to feet in view',
  trousers: 'Whole body, feet too',
  skirt: 'Whole body, feet too',
};

export const ENDING_TITLES: Record<Ending, string> = {
  no_person: 'No person detected',
  body_not_visible: 'We need to see more of you',
  garment_unusable: "This garment can't be tried on",
  timeout: 'That took too long',
  service_failed: 'The try-on failed',
  service_offline: 'Try-on is offline',
  busy: 'Try-on is busy',
  stalled: 'The upload stalled',
  offline: 'No connection',
  daily_limit: 'No tries left today',
  photo_refused: "This photo can't be used",
  photo_gone: 'This photo was deleted',
  product_gone: 'No longer available',
};

export const limitMessage = (resetsAt: string | undefined) =>
  `You've used today's ${TRYON.jobsPerDay} try-ons.` +
  (resetsAt
    ? ` You get more at ${format(resetsAt, 'p')}, in ${formatDistanceToNowStrict(resetsAt)}.`
    : '');

export function endingMessage({ ending, resetsAt }: Halt, kind: GarmentKind): string {
  switch (ending) {
    case 'no_person':
      return 'Use a clear, well-lit photo in which you face the camera.';
    case 'body_not_visible':
      return hangsFromShoulders(kind)
        ? 'Face the camera, with both shoulders inside the frame.'
        : 'Face the camera, with your hips and legs inside the frame.';
    case 'garment_unusable':
      return "We couldn't fit it from the shop's picture. This doesn't count as a try, so pick another garment.";
    case 'timeout':
      return `We stopped waiting after ${TRYON.timeoutMs / 1000} seconds. Your photo is still here.`;
    case 'service_failed':
      return "The fault was ours, so it doesn't count as a try. Your photo is still here.";
    case 'service_offline':
      return "Our try-on service isn't answering. Your photo is still here, so retry in a moment.";
    case 'busy':
      return 'Many people are trying things on right now. Retry in a minute.';
    case 'stalled':
      return 'The connection stopped moving. Find a better signal and retry with the same photo.';
    case 'offline':
      return "We can't reach the shop. Retry once you're connected; your photo is still here.";
    case 'daily_limit':
      return limitMessage(resetsAt);
    case 'photo_refused':
      return "The shop couldn't read it as a picture. Choose another one.";
    case 'photo_gone':
      return 'It is no longer stored in the shop. Choose a photo to try again.';
    case 'product_gone':
      return 'This product has left the shop. Pick another garment for the same photo.';
  }
}
