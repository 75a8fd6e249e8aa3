import { Platform } from 'react-native';
import type * as RoomPlanAdapter from '#features/room-scan/infrastructure';
import type { HostedDepthScanner } from '#shared/services';

export function createDepthScanner(): HostedDepthScanner | undefined {
  if (Platform.OS === 'ios') {
    // An import would also run on Android, which links neither Vision Camera nor RoomPlan.
    const adapter: typeof RoomPlanAdapter = require('#features/room-scan/infrastructure');
    return adapter.createRoomPlanScanner();
  }
  return undefined;
}
