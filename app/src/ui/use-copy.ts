import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useHasLasted } from './use-has-lasted.ts';

const CONFIRMATION_MS = 2500;

/** Copies text, and says for a moment that it has. */
export function useCopy(text: string): { copy: () => Promise<void>; isCopied: boolean } {
  const [isCopied, setIsCopied] = useState(false);
  if (useHasLasted(isCopied, CONFIRMATION_MS) && isCopied) setIsCopied(false);

  return { isCopied, copy: async () => setIsCopied(await setStringAsync(text)) };
}
