/** Serves the app to a browser and to a phone's development build. Arguments go to `expo start`. */
import { run } from './commands';

const port = process.env.PORT ?? '8081';

console.log(`Open http://localhost:${port} in a browser. The first load takes about a minute.\n`);
run(`npx expo start --dev-client --port ${port} ${process.argv.slice(2).join(' ')}`);
