import {
  type GarmentKind,
  hangsFromShoulders,
  type PHOTO_ADVICE,
  type RefusalReason,
  TRYON,
} from '@ar-clothing/contract';
import { format, formatDistanceToNowStrict } from 'date-fns';
import type { Ending, Halt } from './attempt';
import type { Limbs } from './looks';

export const TITLE = 'Photo try-on';

export const OFFLINE_MESSAGE =
  'Try-on needs a connection. It will work again as soon as you are back online.';

export const PREVIEW_NOTE = 'A preview of colour and style, not of size.';

export const FRAMING: Record<GarmentKind, string> = {
  top: 'Head to hips in view',
  dress: 'Head to feet in view',
  trousers: 'Whole body, feet too',
  skirt: 'Whole body, feet too',
};

export const TIPS: Record<(typeof PHOTO_ADVICE)[number], string> = {
  side_on: 'You are turned to one side. Face the camera for a truer picture.',
  in_the_way: 'Something is in front of you. Stand with your hands and arms free.',
  loose_clothes: 'Loose clothes hide your shape. Fitted ones give a truer picture.',
  too_far: 'You are small in this photo. Fill more of the frame.',
  unclear: 'Your outline is hard to see. Try good light and a plain wall.',
};

export const limbWords = (limbs: Limbs[]) => limbs.join(' and ');

export const triesLeftWords = (left: number) => `${left} ${left === 1 ? 'try' : 'tries'} left`;

/** Why a photo that has taken other garments cannot take this kind. */
export const unfitMessage = (kind: GarmentKind) =>
  `This photo doesn't show enough of your ${hangsFromShoulders(kind) ? 'upper body' : 'legs'}. Use a full-length one.`;

const REFUSALS: Record<RefusalReason, { title: string; message: string }> = {
  no_shoulders: {
    title: 'We need to see more of you',
    message: 'Face the camera, with both shoulders inside the frame.',
  },
  no_hips: {
    title: 'We need to see more of you',
    message: 'Face the camera, with your hips and legs inside the frame.',
  },
  back_view: {
    title: 'This photo shows your back',
    message: 'We only have the front of each garment. Use a photo in which you face the camera.',
  },
  hard_pose: {
    title: "We can't fit this pose",
    message: 'Stand up straight and face the camera, with your arms a little out.',
  },
};

type PlainEnding = Exclude<Ending, 'body_not_visible'>;

const ENDING_TITLES: Record<PlainEnding, string> = {
  no_person: 'No person detected',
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
  kept_gone: 'What you kept on is no longer available',
};

export const limitMessage = (resetsAt: string | undefined) =>
  `You've used today's ${TRYON.jobsPerDay} try-ons.` +
  (resetsAt
    ? ` You get more at ${format(resetsAt, 'p')}, in ${formatDistanceToNowStrict(resetsAt)}.`
    : '');

function endingMessage(ending: PlainEnding, resetsAt: string | undefined): string {
  switch (ending) {
    case 'no_person':
      return 'Use a clear, well-lit photo in which you face the camera.';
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
      return "We can't reach the shop. Your photo is still here, and we carry on once you're connected.";
    case 'daily_limit':
      return limitMessage(resetsAt);
    case 'photo_refused':
      return "The shop couldn't read it as a picture. Choose another one.";
    case 'photo_gone':
      return 'It is no longer stored in the shop. Choose a photo to try again.';
    case 'product_gone':
      return 'This product has left the shop. Pick another garment for the same photo.';
    case 'kept_gone':
      return 'It can no longer be tried on. You can still see this one on its own.';
  }
}

export function endingWords({ ending, reason, resetsAt }: Halt, kind: GarmentKind) {
  return ending === 'body_not_visible'
    ? REFUSALS[reason ?? (hangsFromShoulders(kind) ? 'no_shoulders' : 'no_hips')]
    : { title: ENDING_TITLES[ending], message: endingMessage(ending, resetsAt) };
}
