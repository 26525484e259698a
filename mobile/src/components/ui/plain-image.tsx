import { Image } from 'expo-image';

export interface PlainImageProps {
  /** A web address, or an asset of the app. */
  source: string | number;
  side: number | '100%';
  fit: 'cover' | 'contain';
  onError: () => void;
}

/** Decoration. In a recycled row it never shows the picture of the row before. */
export function PlainImage({ source, side, fit, onError }: PlainImageProps) {
  return (
    <Image
      accessibilityLabel=""
      source={source}
      recyclingKey={String(source)}
      contentFit={fit}
      onError={onError}
      style={{ width: side, height: side }}
    />
  );
}
