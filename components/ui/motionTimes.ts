/** How long a form or a sheet takes to slide up, or away. */
export const SLIDE_MS = 240;
