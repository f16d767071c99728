export function useRoomFor(): (kind: 'templates' | 'types' | 'categories' | 'goals') => Promise<boolean> {
  return () => Promise.resolve(true);
}
