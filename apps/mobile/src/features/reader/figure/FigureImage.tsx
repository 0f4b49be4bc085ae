import { useQuery } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { Image } from 'expo-image';
import { View } from 'react-native';

import { findFigure } from '../../../db/sectionRepository';
import { AppText } from '../../../ui/AppText';

async function loadDataUri(hash: string) {
  const figure = await findFigure(hash);
  return figure ? `data:${figure.mime};base64,${fromByteArray(figure.bytes)}` : null;
}

/** Fills its parent. In the dark a black veil dims it, which leaves every hue as it was. */
export function FigureImage({ hash, caption }: { hash: string; caption: string }) {
  const { data: uri } = useQuery({
    queryKey: ['figure', hash],
    queryFn: () => loadDataUri(hash),
    gcTime: 30_000,
  });
  if (uri === null) return <AppText tone="muted">[Figure not in this edition]</AppText>;
  return (
    <View className="pointer-events-none flex-1 bg-raised">
      {uri && (
        <Image
          source={{ uri }}
          accessibilityLabel={caption}
          recyclingKey={hash}
          contentFit="contain"
          cachePolicy="none"
          allowDownscaling={false}
          style={{ flex: 1 }}
        />
      )}
      <View className="absolute inset-0 bg-figureVeil" />
    </View>
  );
}
