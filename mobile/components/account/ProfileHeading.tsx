import type { ReactElement, ReactNode } from 'react';

import { Heading, IconDisc, Text, View } from '@/components/kit';

interface ProfileHeadingProps {
  name: string;
  detail?: string | null;
  /** Stands in place of the avatar. */
  picture?: ReactNode;
}

export function ProfileHeading({ name, detail, picture }: ProfileHeadingProps): ReactElement {
  return (
    <View className="items-center gap-1 py-2">
      {picture ?? <IconDisc name="person" size={80} color="brand" fill="brand-tint" />}
      <Heading variant="headline" className="mt-1 max-w-full text-center">
        {name}
      </Heading>
      {detail ? (
        <Text color="ink-soft" className="max-w-full text-center">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}
