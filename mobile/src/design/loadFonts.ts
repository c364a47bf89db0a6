import { loadAsync } from 'expo-font';
import { fontFamily } from './tokens';

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fontFamily.regular]: require('../../assets/fonts/Manrope-Regular.ttf'),
    [fontFamily.semibold]: require('../../assets/fonts/Manrope-SemiBold.ttf'),
    [fontFamily.bold]: require('../../assets/fonts/Manrope-Bold.ttf'),
  });
}
