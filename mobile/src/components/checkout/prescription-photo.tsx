import { Image } from 'expo-image';
import FileImage from 'lucide-react-native/icons/file-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { usePrescriptionPhoto } from '@/services/prescriptions';

export function PrescriptionPhoto({ id, label }: { id: string; label: string }) {
  const { data: uri } = usePrescriptionPhoto(id);
  return (
    <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-tile bg-quiet">
      {uri ? (
        <Image
          source={{ uri }}
          alt={label}
          accessibilityLabel={label}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={FileImage} color="muted" />
      )}
    </View>
  );
}
