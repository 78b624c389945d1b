/** A browser has no gallery, so the picture is downloaded. */
export async function saveToGallery(uri: string) {
  Object.assign(document.createElement('a'), { href: uri, download: 'try-on.jpg' }).click();
}
