import { createServer } from 'node:http';
import sirv from 'sirv';

const port = Number(process.env.PORT ?? 4173);

createServer(sirv('dist', { single: true, dev: true })).listen(port, '127.0.0.1', () =>
  console.log(`Serving dist/ at http://127.0.0.1:${port}`),
);
