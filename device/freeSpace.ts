import { Paths } from 'expo-file-system';
import { Refusal } from '@/utils/refusal';

/** More than any report needs, and room for what other apps write meanwhile. */
const SPARE_BYTES = 10 * 1024 * 1024;

/**
 * Refuses if the disk has no room for `text`. The libraries' own errors will not do: printing drops
 * the cause, iOS words it in the phone's language, and appending to a full disk crashes there.
 */
export function checkFreeSpace(text = ''): void {
  if (Paths.availableDiskSpace < new TextEncoder().encode(text).length + SPARE_BYTES) {
    throw new Refusal('common.failure.noStorage');
  }
}
