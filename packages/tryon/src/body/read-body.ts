import type { Models } from '../models/load-models.ts';
import { checkPerson } from './check-person.ts';
import { labelBody } from './labels/label-body.ts';
import { openPhoto } from './open-photo.ts';
import { parsePerson } from './parser/parse-person.ts';
import { findPose } from './pose/find-pose.ts';
import type { Body } from './types.ts';

/** Finds the most prominent person in a photo, their pose, and what each pixel of them shows. */
export async function readBody(models: Models, photoBytes: Uint8Array): Promise<Body> {
  const photo = await openPhoto(photoBytes);
  const posed = await findPose(models, photo);
  const body = labelBody(photo, posed.pose, await parsePerson(models, photo, posed));
  checkPerson(body, posed.facesCamera);
  return body;
}
