import type { PlainImageProps } from './plain-image';

/** Expo's image renders three times in a browser before it rests, in every row of a list. */
export function PlainImage({ source, side, fit, onError }: PlainImageProps) {
  // On the web, an asset as text is its address.
  const address = String(source);
  return (
    <img
      key={address}
      alt=""
      src={address}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      style={{ position: 'relative', flexShrink: 0, width: side, height: side, objectFit: fit }}
    />
  );
}
