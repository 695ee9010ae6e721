/** Makes the browser let go of its decoder at once. */
export function unload(video: HTMLVideoElement) {
  video.removeAttribute('src');
  video.load();
}

/** Chromium opens a video whose picture it cannot decode, such as HEVC, with no error and no size. */
export const hasPicture = (video: HTMLVideoElement) => video.videoWidth > 0;
