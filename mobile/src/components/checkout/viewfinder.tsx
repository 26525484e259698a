import { CameraView, useCameraPermissions } from 'expo-camera';
import Camera from 'lucide-react-native/icons/camera';
import { useRef, useState } from 'react';
import { Linking, Platform, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

const NO_CAMERA = "The camera isn't available";
const USE_A_FILE = 'You can choose a photo or file instead.';

export function Viewfinder({ onTaken }: { onTaken: (uri: string) => void }) {
  const [permission] = useCameraPermissions({ request: true });
  const camera = useRef<CameraView>(null);
  const [state, setState] = useState<'starting' | 'ready' | 'taking' | 'missed' | 'broken'>(
    'starting',
  );

  function take() {
    setState('taking');
    camera.current?.takePictureAsync({ imageType: 'jpg' }).then(
      ({ uri }) => onTaken(uri),
      () => setState('missed'),
    );
  }

  if (state === 'broken') return <Notice tone="warning" title={NO_CAMERA} message={USE_A_FILE} />;
  if (permission && !permission.granted) {
    return (
      <Notice tone="warning" title="The camera is not allowed for this app" message={USE_A_FILE}>
        {!permission.canAskAgain && Platform.OS !== 'web' && (
          <Button
            variant="outlined"
            size="small"
            label="Open Settings"
            onPress={() => void Linking.openSettings()}
          />
        )}
      </Notice>
    );
  }
  return (
    <>
      <View className="h-80 overflow-hidden rounded-card bg-toast">
        {permission && (
          <CameraView
            ref={camera}
            facing="back"
            style={{ flex: 1 }}
            onCameraReady={() => setState('ready')}
            onMountError={() => setState('broken')}
          />
        )}
      </View>
      {state === 'missed' && <Notice tone="danger" title="That didn't work. Try again." />}
      <Button
        icon={Camera}
        label="Take photo"
        busy={state === 'starting' || state === 'taking'}
        onPress={take}
      />
    </>
  );
}
