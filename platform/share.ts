import { Share } from 'react-native';

export const shareText = (message: string): Promise<'offered' | 'copied' | 'failed'> =>
  Share.share({ message }).then(
    () => 'offered',
    () => 'failed',
  );
