import { readFileSync } from 'node:fs';
import { POLICIES } from './policyTexts';

test.each(Object.entries(POLICIES))('the app and docs/%s.md say the same', (name, { title, paragraphs }) => {
  const [opening] = readFileSync(`docs/${name}.md`, 'utf8').split('\n## ');
  const blocks = opening!.trim().split('\n\n');
  expect(blocks.map((block) => block.replaceAll('\n', ' '))).toEqual([`# ${title}`, ...paragraphs]);
});
