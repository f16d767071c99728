import { serveFolder } from './staticServer';

void serveFolder('dist', Number(process.env.PORT ?? 4173)).then(({ url }) => {
  console.log(`The browser build is at ${url}`);
});
