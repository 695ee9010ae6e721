import { LONGEST_VIDEO_SEC, MOST_ITEMS } from '../../rules/mediaLimits';
import type { Refusal } from '../../types/media';
import { formatLength, formatSize } from '../../utils/format';

/** The cause, and then what to do about it. */
export function refusalWords(refusal: Refusal) {
  switch (refusal.cause) {
    case 'tooLong':
      return `Too long: it runs ${formatLength(refusal.durationSec)}, and the limit is ${LONGEST_VIDEO_SEC / 60} minutes. Trim it in your photo app, then add it again.`;
    case 'tooBig':
      return `Too big: it is ${formatSize(refusal.bytes)}, and the limit is ${formatSize(refusal.limitBytes)}. Trim it or save a smaller copy, then add that.`;
    case 'unplayable':
      return 'Cannot be played or shown here: it is damaged, or in a format this device does not open. Try a copy saved as MP4 (H.264) or JPEG.';
    case 'notDownloaded':
      return 'Empty, or not downloaded to this phone. Open it in your photo app so that it downloads, then add it again.';
    case 'libraryFull':
      return `The library is full at ${MOST_ITEMS} items. Delete some, then add it again.`;
    case 'phoneFull':
      return 'This phone is full. Free some storage, then add it again.';
    case 'notSaved':
      return 'It could not be copied in. Check that the phone has free storage, then add it again.';
  }
}
