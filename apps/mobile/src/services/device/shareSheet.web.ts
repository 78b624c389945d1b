import { saveToGallery } from './gallery';

/** A browser that has no share sheet downloads the picture. */
export async function sharePicture(uri: string, title: string) {
  const files = [new File([await (await fetch(uri)).blob()], 'try-on.jpg', { type: 'image/jpeg' })];
  if (!navigator.canShare?.({ files })) return saveToGallery(uri);
  await navigator.share({ files, text: title }).catch((error: DOMException) => {
    // The shopper closed the sheet.
    if (error.name !== 'AbortError') throw error;
  });
}
