import { MAX_PHOTOS_PER_LINE } from '@home-delivery/core';
import Camera from 'lucide-react-native/icons/camera';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { editCartOrExplain } from '@/components/products/cart-actions';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { attachPhoto, detachPhoto } from '@/lib/cart/edits';
import type { CartLine } from '@/lib/cart/model';
import { showUndo } from '@/stores/toasts';
import { PrescriptionPhoto } from './prescription-photo';

export function PrescriptionRow({ line, onAdd }: { line: CartLine; onAdd: () => void }) {
  const { product, photoIds } = line;
  const isMet = photoIds.length > 0;

  function remove(id: string) {
    if (!editCartOrExplain((cart) => detachPhoto(cart, id, product.id))) return;
    showUndo('Photo removed', () => editCartOrExplain((cart) => attachPhoto(cart, product.id, id)));
  }

  return (
    <View
      role="group"
      aria-label={`Prescription for ${product.name}`}
      className="flex-row flex-wrap items-center gap-3 py-3.5"
    >
      <View className="grow basis-[8rem]">
        <Text variant="item">Prescription photo</Text>
        <Text variant="secondary">{product.name}</Text>
        <View className="flex-row items-center gap-1">
          {isMet && <Icon icon={Check} size={13} color="success" />}
          <Text variant="secondary" weight="medium" color={isMet ? 'success' : 'warning'}>
            {isMet ? `${photoIds.length} attached` : 'Required'}
          </Text>
        </View>
      </View>
      <View className="max-w-full flex-row flex-wrap gap-3">
        {photoIds.map((id, index) => (
          <View key={id}>
            <PrescriptionPhoto id={id} label={`Photo ${index + 1}`} />
            <Pressable
              aria-label={`Remove photo ${index + 1}`}
              className="absolute -right-3 -top-3 h-11 w-11 items-end rounded-full p-1"
              onPress={() => remove(id)}
            >
              <View className="h-[22px] w-[22px] items-center justify-center rounded-full border-2 border-card bg-ink">
                <Icon icon={X} size={11} color="card" strokeWidth={3} />
              </View>
            </Pressable>
          </View>
        ))}
        {photoIds.length < MAX_PHOTOS_PER_LINE && (
          <Pressable
            aria-label={`Attach a photo for ${product.name}`}
            className="h-14 w-14 items-center justify-center rounded-tile border border-dashed border-control"
            onPress={onAdd}
          >
            <Icon icon={Camera} size={20} color="brandInk" />
          </Pressable>
        )}
      </View>
    </View>
  );
}
