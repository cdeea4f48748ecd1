import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Also true once loading has failed: the system's font beats a blank screen. */
export function useAreFontsReady(): boolean {
  const [isLoaded, error] = useFonts({ Inter_400Regular, Inter_600SemiBold, Inter_700Bold });

  return isLoaded || error !== null;
}
