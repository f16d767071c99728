import { createContext, useContext } from 'react';
import type { Stores } from '@/state/Stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('This component must be drawn inside the app.');
  return stores;
}
