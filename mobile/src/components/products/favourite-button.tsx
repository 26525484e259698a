import type { FavouriteKind } from '@home-delivery/core';
import Heart from 'lucide-react-native/icons/heart';
import type { ComponentProps } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { haptics } from '@/lib/haptics';
import { useIsFavourite, useSetFavourite } from '@/services/favourites';

interface FavouriteButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  'variant' | 'className'
> {
  kind: FavouriteKind;
  of: { id: string; name: string };
}

/** The heart of a store or a product. */
export function FavouriteButton({ kind, of: { id, name }, ...look }: FavouriteButtonProps) {
  const isFavourite = useIsFavourite(kind, id);
  const setFavourite = useSetFavourite(kind);
  return (
    <IconButton
      {...look}
      role="checkbox"
      aria-checked={isFavourite}
      label={`Favourite: ${name}`}
      icon={Heart}
      {...(isFavourite && { filled: true, color: 'brandInk' })}
      onPress={() => {
        haptics.light();
        setFavourite({ id, isFavourite: !isFavourite });
      }}
    />
  );
}
