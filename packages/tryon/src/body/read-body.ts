import type { Models } from '../models/load-models.ts';
import { openPhoto } from './open-photo.ts';
import { gatherEvidence } from './parse/gather-evidence.ts';
import { labelBody } from './parse/label-body.ts';
import { setScene } from './parse/scene.ts';
import { findPose } from './pose/find-pose.ts';
import type { Body } from './types.ts';

/** Finds the most prominent person in a photo, their pose, and what each pixel of them shows. */
export async function readBody(models: Models, photoBytes: Uint8Array): Promise<Body> {
  const photo = await openPhoto(photoBytes);
  const { pose, silhouette } = await findPose(models, photo);
  const scene = await setScene(models, photo, pose, silhouette);
  return labelBody(photo, pose, scene, await gatherEvidence(scene));
}
