export const countOf = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** Whole seconds, as a phone shows them, but never "0:00". */
export function formatLength(seconds: number) {
  const whole = Math.max(1, Math.floor(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Rounds up, so that a file just over a limit never reads as the limit. */
export function formatSize(bytes: number) {
  const [unit, name] = bytes >= 1e9 ? [1e9, 'GB'] : [1e6, 'MB'];
  return `${Math.ceil((bytes * 10) / unit) / 10} ${name}`;
}
