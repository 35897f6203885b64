import { read } from './database';

// SQLite starts up while the router does. If it fails, start-up tries again and says why.
read(async () => {}).catch(() => {});
