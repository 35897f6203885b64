/** What the fake phone reports. Reset before each test. */
export const device = { zone: 'Europe/London', region: 'GB', restarts: 0 };

export function setZone(zone: string) {
  device.zone = zone;
  globalThis.setEngineZone(zone);
}

/** Stops the clock at an instant. Timers then run only when a test advances them. */
export function setClock(instant: string) {
  jest.useFakeTimers({ now: new Date(instant) });
}
