import { run } from './commands';

run('npx expo export --platform web --output-dir dist --max-workers 2');
