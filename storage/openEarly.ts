import { startOpening } from './database';

// Imported ahead of the router, so that the two start side by side.
startOpening();
