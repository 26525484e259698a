import { ApiError } from '@home-delivery/core';
import { launchImageLibraryAsync } from 'expo-image-picker';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { attachPhoto } from '@/lib/cart/edits';
import { type CartGroup, type CartLine, linesOf } from '@/lib/cart/model';
import { haptics } from '@/lib/haptics';
import { useOnline } from '@/services/connectivity';
import { useAddPrescriptionPhoto } from '@/services/prescriptions';
import { editCart } from '@/stores/cart';
import { CameraOnDemand } from './camera-on-demand';
import { PrescriptionPhoto } from './prescription-photo';

const UNREADABLE = "That file isn't a photo we can read. Choose another, or take one.";

interface PhotoSheetProps {
  line: CartLine;
  groups: CartGroup[];
  visible: boolean;
  onClose: () => void;
}

export function PhotoSheet({ line, groups, visible, onClose }: PhotoSheetProps) {
  return (
    <Sheet visible={visible} title="Prescription photo" onClose={onClose}>
      <Text color="muted">
        {`For ${line.product.name}. Show the whole page, in good light. Only you and the store can see it.`}
      </Text>
      <NewPhoto productId={line.product.id} onAdded={onClose} />
      <EarlierPhotos line={line} groups={groups} onAdded={onClose} />
    </Sheet>
  );
}

function NewPhoto({ productId, onAdded }: { productId: string; onAdded: () => void }) {
  const online = useOnline();
  const [isCameraOn, setCameraOn] = useState(false);
  const [pickFailed, setPickFailed] = useState(false);
  const { add, retry, isWaiting, isPending, progress, error } = useAddPrescriptionPhoto(
    productId,
    () => {
      haptics.success();
      onAdded();
    },
  );

  function send(uri: string) {
    setCameraOn(false);
    setPickFailed(false);
    add(uri);
  }

  function pick() {
    launchImageLibraryAsync({ mediaTypes: 'images' }).then(
      ({ assets }) => assets?.[0] && send(assets[0].uri),
      () => setPickFailed(true),
    );
  }

  if (isPending) {
    const label = `Sending your photo · ${Math.floor(progress * 100)}%`;
    return <Button busy variant="quiet" label={label} />;
  }
  const wasLost = error instanceof ApiError && (error.unreachable || error.status >= 500);
  const retryButton = <Button variant="outlined" size="small" label="Retry" onPress={retry} />;
  return (
    <>
      {(error !== null || pickFailed) && (
        <Notice tone="danger" title={error instanceof ApiError ? error.message : UNREADABLE}>
          {wasLost && retryButton}
        </Notice>
      )}
      {isWaiting && (
        <Notice tone="warning" title="Your photo wasn't sent">
          {retryButton}
        </Notice>
      )}
      {isCameraOn ? (
        <CameraOnDemand onTaken={send} />
      ) : (
        <Button
          icon={Camera}
          label="Use the camera"
          disabledReason={online ? null : "You can add a photo once you're back online."}
          onPress={() => setCameraOn(true)}
        />
      )}
      <Button
        icon={Images}
        variant="quiet"
        label="Choose a photo or file"
        disabled={!online}
        onPress={pick}
      />
    </>
  );
}

/** One prescription often covers several medicines. */
function EarlierPhotos({
  line,
  groups,
  onAdded,
}: Pick<PhotoSheetProps, 'line' | 'groups'> & { onAdded: () => void }) {
  const inCart = new Set(linesOf({ groups }).flatMap(({ photoIds }) => photoIds));
  const ids = [...inCart].filter((id) => !line.photoIds.includes(id));
  if (ids.length === 0) return null;

  return (
    <>
      <Text variant="caption">Or use one you have added</Text>
      <View className="flex-row flex-wrap gap-3">
        {ids.map((id, index) => (
          <Pressable
            key={id}
            aria-label={`Use photo ${index + 1}`}
            className="rounded-tile"
            onPress={() => {
              editCart((cart) => attachPhoto(cart, line.product.id, id));
              onAdded();
            }}
          >
            <PrescriptionPhoto id={id} label="" />
          </Pressable>
        ))}
      </View>
    </>
  );
}
