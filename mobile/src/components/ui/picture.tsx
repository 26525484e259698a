import type { Category } from '@home-delivery/core';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useState } from 'react';
import type { DimensionValue } from 'react-native';
import { serverUrl } from '@/services/api';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { mix } from '@/theme/palette';
import { useColors } from '@/theme/use-colors';

/** The server's own pictures are cut-out artwork; one from elsewhere is a photograph. */
export const isArtwork = (url: string) => url.startsWith('/');

interface PictureProps {
  category: Category;
  /** A web address, or a path on the server. Without one, the category's artwork shows. */
  imageUrl?: string | null;
  size?: number;
  /** For a picture that is wider than `size`, its height. */
  width?: DimensionValue;
  radius?: number;
  artSize?: number;
  /** Drawn behind the artwork. */
  children?: ReactNode;
}

/** The picture of a store or a product, on its category's colour. */
export function Picture({
  category,
  imageUrl,
  size = 44,
  width = size,
  radius = Math.min(16, size * 0.28),
  artSize = size * 0.68,
  children,
}: PictureProps) {
  const colors = useColors();
  const [brokenUrl, setBrokenUrl] = useState<string | null>(null);
  const url = imageUrl && imageUrl !== brokenUrl ? imageUrl : null;
  const isPhoto = url !== null && !isArtwork(url);
  const side = isPhoto ? '100%' : artSize;

  return (
    <LinearGradient
      aria-hidden
      colors={[mix(colors[category], colors.card, 0.1), mix(colors[category], colors.card, 0.26)]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{
        width,
        height: size,
        borderRadius: radius,
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {!isPhoto && children}
      <Image
        alt=""
        accessibilityLabel=""
        source={url ? { uri: isPhoto ? url : serverUrl(url) } : CATEGORY_LOOKS[category].art}
        recyclingKey={url}
        contentFit={isPhoto ? 'cover' : 'contain'}
        onError={() => setBrokenUrl(url)}
        style={{ width: side, height: side }}
      />
    </LinearGradient>
  );
}
