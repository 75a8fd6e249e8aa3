import { nativeRoomCapture } from 'lintel-native/src/roomCapture';
import { nanoid } from 'nanoid';
import { Linking, type EventSubscription } from 'react-native';
import { getDeviceType, isEmulatorSync } from 'react-native-device-info';
import { VisionCamera } from 'react-native-vision-camera';
import type {
  ScanEvent,
  ScanFailure,
  ScanInstruction,
  ScanResult,
} from '#shared/application/ports';
import { ignoreRuleError } from '#shared/domain/errors';
import type { HostedDepthScanner } from '#shared/services';
import { parseRoomPlanJson } from '../domain';
import { CameraHandover } from './CameraHandover';
import { RoomPlanLiveView } from './RoomPlanLiveView';

/** The simulator and a Mac report the model of an iPad whose sensors they do not have. */
function isHandheldDevice(): boolean {
  return !isEmulatorSync() && ['Handset', 'Tablet'].includes(getDeviceType());
}

function readResult(json: string): ScanResult {
  return { id: nanoid(), capturedAt: new Date().toISOString(), ...parseRoomPlanJson(json) };
}

function subscribeToCapture(listener: (event: ScanEvent) => void): EventSubscription[] {
  return [
    nativeRoomCapture.onUpdate(json => {
      // The next update replaces one that is not valid.
      const result = ignoreRuleError(() => readResult(json));
      if (result) {
        listener({ type: 'update', result });
      }
    }),
    nativeRoomCapture.onInstruction(name =>
      listener({ type: 'instruction', instruction: name as ScanInstruction }),
    ),
    nativeRoomCapture.onFailure(name =>
      listener({ type: 'failure', failure: name as ScanFailure }),
    ),
  ];
}

/** For iOS only: loading this file throws where its native modules are not linked. */
export function createRoomPlanScanner(): HostedDepthScanner {
  const handover = new CameraHandover();
  let subscriptions: EventSubscription[] = [];

  function stopListening(): void {
    handover.cancelRelease();
    subscriptions.forEach(subscription => subscription.remove());
    subscriptions = [];
  }

  return {
    LiveView: () => <RoomPlanLiveView handover={handover} />,
    isAvailable: () => isHandheldDevice() && nativeRoomCapture.isSupported(),
    requestPermission: () => VisionCamera.requestCameraPermission(),
    openSystemSettings: () => Linking.openSettings(),
    start: listener => {
      stopListening();
      subscriptions = subscribeToCapture(listener);
      handover.releasePreview(() => nativeRoomCapture.startCapture());
    },
    stop: async () => {
      stopListening();
      return readResult(await nativeRoomCapture.stopCapture());
    },
    cancel: () => {
      stopListening();
      nativeRoomCapture.cancelCapture();
    },
  };
}
