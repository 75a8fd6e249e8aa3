import { correctStepText } from '../ifc/write/correctStepText';

describe('correctStepText', () => {
  it('adds the decimal point to a real with an exponent', () => {
    expect(correctStepText('(1E+05,-2E-07,1.5E+20)')).toBe('(1.E+05,-2.E-07,1.5E+20)');
  });

  it('does not change a number inside a string', () => {
    expect(correctStepText("('it''s (1E+05)',1E+05)")).toBe("('it''s (1E+05)',1.E+05)");
  });

  it('encodes a surrogate pair as one code point', () => {
    expect(correctStepText("'\\X2\\5899D842DFB7\\X0\\'")).toBe(
      "'\\X2\\5899\\X0\\\\X4\\00020BB7\\X0\\'",
    );
  });
});
