import { type Category, isProductPhotoUrl, type Store } from '@home-delivery/core';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import type { DimensionValue } from 'react-native';
import { serverUrl } from '@/services/api';
import { CATEGORY_LOOKS } from '@/theme/categories';
import { mix } from '@/theme/palette';
import { useColors } from '@/theme/use-colors';
import { LARGEST_THUMBNAIL, Decoration } from './decoration';
import { Gradient } from './gradient';

/** The server's own pictures are cut-out artwork; a store's are photographs. */
export const isArtwork = (url: string) => url.startsWith('/') && !isProductPhotoUrl(url);

type Pictured = Pick<Store, 'imageUrl' | 'artworkUrl'>;

/** The store's own picture, and then the one that the server chose. */
export const pictureUrls = ({ imageUrl, artworkUrl }: Pictured) =>
  [imageUrl, artworkUrl].filter((url) => typeof url === 'string');

interface PictureProps {
  category: Category;
  /** A store or a product. If none of its pictures loads, the category's artwork shows. */
  of?: Pictured;
  size?: number;
  /** For a picture that is wider than `size`, its height. */
  width?: DimensionValue;
  radius?: number;
  artSize?: number;
  /** Keeps a small one under enlarged text, where it would give way to words. */
  essential?: boolean;
  /** Drawn behind the artwork. */
  children?: ReactNode;
}

/** The picture of a store or a product, on its category's colour. */
export function Picture({
  category,
  of,
  size = 44,
  width,
  radius,
  artSize,
  essential,
  children,
}: PictureProps) {
  const colors = useColors();
  const [broken, setBroken] = useState<(string | null)[]>([]);
  const url = (of && pictureUrls(of).find((each) => !broken.includes(each))) ?? null;
  const isPhoto = url !== null && !isArtwork(url);
  const side = isPhoto ? '100%' : (artSize ?? size * 0.68);

  const picture = (
    <Gradient
      aria-hidden
      colors={[mix(colors[category], colors.card, 0.1), mix(colors[category], colors.card, 0.26)]}
      style={{
        width: width ?? size,
        height: size,
        borderRadius: radius ?? Math.min(16, size * 0.28),
        overflow: 'hidden',
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {!isPhoto && children}
      <Image
        accessibilityLabel=""
        source={url ? serverUrl(url) : CATEGORY_LOOKS[category].art}
        // A recycled row must not show the picture of the row before.
        recyclingKey={url ?? category}
        contentFit={isPhoto ? 'cover' : 'contain'}
        onError={() => setBroken([...broken, url])}
        style={{ width: side, height: side }}
      />
    </Gradient>
  );
  return essential || size > LARGEST_THUMBNAIL ? picture : <Decoration>{picture}</Decoration>;
}
