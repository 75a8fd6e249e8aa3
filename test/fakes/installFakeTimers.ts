import scheduler from 'scheduler';

/** Installs Jest's fake timers, and makes them also run the slices of jobs. */
export function installFakeTimers(): void {
  jest.useFakeTimers();
  jest
    .spyOn(scheduler, 'unstable_scheduleCallback')
    .mockImplementation((_priority, callback) => setTimeout(callback, 0));
}
