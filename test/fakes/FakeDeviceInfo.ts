import type { DeviceInfo } from '#shared/application/ports';

export class FakeDeviceInfo implements DeviceInfo {
  private readonly memoryListeners = new Set<() => void>();
  totalMemoryBytes = 8e9;

  getAppVersion = () => '1.2.3';
  getLanguageTags = () => ['en-GB'];
  isMetricRegion = () => true;
  getTotalMemoryBytes = () => this.totalMemoryBytes;

  subscribeToMemoryWarning = listener => {
    this.memoryListeners.add(listener);
    return () => this.memoryListeners.delete(listener);
  };

  sendMemoryWarning() {
    this.memoryListeners.forEach(listener => listener());
  }
}
