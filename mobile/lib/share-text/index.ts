import { Share } from 'react-native';

export const sharesBy: 'sheet' | 'clipboard' = 'sheet';

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
