/** What the fake phone reports. Reset before each test. */
export const device = {
  zone: 'Europe/London',
  region: 'GB',
  /** The phone's clock, and its first weekday with Sunday as 1. Null, as in a browser, until set. */
  uses24hourClock: null as boolean | null,
  firstWeekday: null as number | null,
  restarts: 0,
};

export function setZone(zone: string) {
  device.zone = zone;
  globalThis.setEngineZone(zone);
}

/** Stops the clock at an instant. Timers then run only when a test advances them. */
export function setClock(instant: string) {
  jest.useFakeTimers({ now: new Date(instant) });
}
