import { NativeRoomCaptureView } from 'lintel-native/src/roomCapture';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { useStore } from 'zustand';
import type { CameraHandover } from './CameraHandover';

/** RoomPlan's view covers the last frame of the preview, so the handover shows no gap. */
export function RoomPlanLiveView({ handover }: { handover: CameraHandover }): React.JSX.Element {
  const { isPreviewActive } = useStore(handover.store);
  useEffect(() => handover.resetPreview, [handover]);
  return (
    <>
      <Camera
        device="back"
        isActive={isPreviewActive}
        orientationSource="interface"
        resizeMode="cover"
        onStopped={handover.handlePreviewStopped}
        style={StyleSheet.absoluteFill}
      />
      <NativeRoomCaptureView style={StyleSheet.absoluteFill} />
    </>
  );
}
