import { serveBuild } from './serveBuild';

void serveBuild(Number(process.env.PORT ?? 4173)).then(({ url }) =>
  console.log(`Serving dist/ at ${url}`),
);
