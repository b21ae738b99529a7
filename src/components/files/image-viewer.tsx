import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ToastHost } from '@/components/ui/toast-host';
import { useTopmostModal } from '@/hooks/use-modal-stack';
import { shareFile } from '@/lib/files/device-files';
import type { LocalFile } from '@/lib/files/local-file';
import { showErrorToast } from '@/lib/toast';

import { ZoomableImage } from './zoomable-image';

interface ImageViewerProps {
  file: LocalFile;
  onClose: () => void;
}

/** Shows an image on the whole screen for as long as it is mounted. */
export function ImageViewer({ file, onClose }: ImageViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isTopmost = useTopmostModal();

  function shareImage(): void {
    shareFile(file).catch(() => showErrorToast('The image couldn’t be shared. Try again.'));
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={file.name}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <View
          onAccessibilityEscape={onClose}
          className="flex-1 bg-background"
          style={{
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          }}
        >
          <View className="flex-row items-center gap-3 px-4 py-2">
            <IconButton icon={X} label="Close" onPress={onClose} />
            <Text
              role="heading"
              variant="rowTitle"
              numberOfLines={1}
              className="flex-1 text-center"
            >
              {file.name}
            </Text>
            <IconButton icon={Share} label="Share or save" onPress={shareImage} />
          </View>
          <ZoomableImage uri={file.uri} label={file.name} />
        </View>
        {isTopmost && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}
