import Inter400 from '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
import Inter600 from '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
import Inter700 from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import Latin400 from '@fontsource/inter/files/inter-latin-400-normal.woff2';
import Latin600 from '@fontsource/inter/files/inter-latin-600-normal.woff2';
import Latin700 from '@fontsource/inter/files/inter-latin-700-normal.woff2';
import ranges from '@fontsource/inter/unicode.json';
import { Asset } from 'expo-asset';

function addFace(family: string, file: number, options: FontFaceDescriptors): FontFace {
  const face = new FontFace(family, `url("${Asset.fromModule(file).uri}")`, options);
  document.fonts.add(face);
  return face;
}

/** A face that arrives after the first screen has that screen laid out again. */
function loadNow(face: FontFace): void {
  // Text is still readable without it.
  face.load().catch(() => {});
}

const WEIGHTS = {
  400: [Inter400, Latin400],
  600: [Inter600, Latin600],
  700: [Inter700, Latin700],
} as const;

// The whole font is 14 times the size of its Latin part, and is fetched only for other letters.
for (const [weight, [whole, latin]] of Object.entries(WEIGHTS)) {
  addFace('Inter', whole, { weight, display: 'swap' });
  loadNow(addFace('Inter', latin, { weight, display: 'swap', unicodeRange: ranges.latin }));
}
loadNow(addFace('Ionicons', Ionicons, { display: 'block' }));

export const fontFamily = 'Inter, system-ui, sans-serif';
