import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Asset } from 'expo-asset';

const faces = { 400: Inter_400Regular, 600: Inter_600SemiBold, 700: Inter_700Bold };

// With "swap", text paints at once in the system font and changes when Inter arrives.
for (const [weight, file] of Object.entries(faces)) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace('Inter', source, { weight, display: 'swap' }));
}

export const fontFamily = 'Inter, system-ui, sans-serif';
