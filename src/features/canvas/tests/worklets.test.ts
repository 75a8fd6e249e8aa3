import * as canvasDomain from '#features/canvas/domain';

function isWorklet(value) {
  return typeof value === 'function' && '__workletHash' in value;
}

function listCapturedValues(worklet) {
  return Object.values(worklet.__closure ?? {}).flatMap(value =>
    isWorklet(value) ? listCapturedValues(value) : [value],
  );
}

// The preview runs worklets as plain functions. On a device, a worklet throws if it calls a plain
// function, or a worklet that was still undefined when it was captured.
it.each(Object.entries(canvasDomain).filter(([, value]) => isWorklet(value)))(
  '%s captures only worklets and data',
  (_name, worklet) => {
    const invalidValues = listCapturedValues(worklet).filter(
      value => value === undefined || typeof value === 'function',
    );

    expect(invalidValues).toEqual([]);
  },
);
