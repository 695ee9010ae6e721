/** Backgrounds the page, as an incoming call does a phone. */
export function setInterrupted(interrupted: boolean) {
  if (interrupted) {
    Object.defineProperty(document, 'visibilityState', {
      value: 'hidden',
      configurable: true,
    });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
