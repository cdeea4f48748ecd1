import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState } from 'react';

const CONFIRMATION_MS = 2500;

/** Copies text, and says for a moment that it has. */
export function useCopy(text: string): { copy: () => Promise<void>; isCopied: boolean } {
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    const timer = isCopied ? setTimeout(() => setIsCopied(false), CONFIRMATION_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isCopied]);

  return { isCopied, copy: async () => setIsCopied(await setStringAsync(text)) };
}
