import { beginStartRead } from './startRead';

// Imported ahead of the router, so that the two start side by side.
beginStartRead();
