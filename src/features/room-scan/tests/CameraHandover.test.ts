import { installFakeTimers } from '#test/fakes/installFakeTimers';
import { CameraHandover } from '../infrastructure/CameraHandover';

function releasePreview() {
  const handover = new CameraHandover();
  const startCapture = jest.fn();
  handover.releasePreview(startCapture);
  return { handover, startCapture };
}

describe('CameraHandover', () => {
  beforeEach(() => installFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('deactivates the preview before the capture starts', () => {
    const { handover, startCapture } = releasePreview();

    expect(handover.store.getState().isPreviewActive).toBe(false);
    expect(startCapture).not.toHaveBeenCalled();
  });

  it('starts the capture once when the preview has stopped', () => {
    const { handover, startCapture } = releasePreview();

    handover.handlePreviewStopped();
    jest.runAllTimers();

    expect(startCapture).toHaveBeenCalledTimes(1);
  });

  it('starts the capture after a timeout if the preview reports nothing', () => {
    const { startCapture } = releasePreview();

    jest.runAllTimers();

    expect(startCapture).toHaveBeenCalledTimes(1);
  });

  it('does not start a capture that was cancelled meanwhile', () => {
    const { handover, startCapture } = releasePreview();

    handover.cancelRelease();
    handover.handlePreviewStopped();

    expect(startCapture).not.toHaveBeenCalled();
  });
});
