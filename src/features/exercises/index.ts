export function pickExercises(_options: { title?: string; single?: boolean } = {}): Promise<string[]> {
  return Promise.resolve([]);
}
