#pragma once

#include <array>
#include <cstdint>

#include "photo/photo.h"
#include "sharpen/lanes.h"

namespace likeness::sharpen {

// Four colours each.
using Codes = std::array<I32x4, 3>;
using Light = std::array<F32x4, 3>;
struct Lab {
  F32x4 l, a, b;
};

// The knee of CIELAB's curve, and its slope below that.
constexpr double kLabKnee = 216.0 / 24389;
constexpr double kLabSlope = 24389.0 / 27 / 116;

// CIELAB's cube root with its straight foot.
inline F32x4 labCurve(F32x4 light) {
  const F32x4 cube = greater(light, splat(float(kLabKnee)));
  // A third of the exponent is within 4%; a Halley step and a Newton step reach float precision.
  I32x4 third = (bitsOf(cube) >> 2) + (bitsOf(cube) >> 4);
  third += third >> 4;
  third += third >> 8;
  F32x4 root = fromBits(third + 0x2a5137a0);
  const F32x4 guess = root * root * root;
  root *= (guess + cube + cube) / (guess + guess + cube);
  root = (root + root + cube / (root * root)) * (1.0f / 3);
  return root + (light - cube) * float(kLabSlope);
}

inline F32x4 lightnessOf(F32x4 luminance) { return 116.0f * labCurve(luminance) - 16.0f; }

// Between a photo's 8-bit codes and CIELAB.
class LabSpace {
 public:
  explicit LabSpace(const ColourSpace& space);

  Lab labOf(const Codes& codes) const {
    const Light xyz = times(toXyz_, {gather(curves_[0], codes[0]), gather(curves_[1], codes[1]),
                                     gather(curves_[2], codes[2])});
    const F32x4 x = labCurve(xyz[0]), y = labCurve(xyz[1]), z = labCurve(xyz[2]);
    return {116.0f * y - 16.0f, 500.0f * (x - y), 200.0f * (y - z)};
  }

  // Linear RGB, outside 0 to 1 where the colour is outside the gamut.
  Light lightOf(const Lab& lab) const {
    const F32x4 y = (lab.l + 16.0f) * (1.0f / 116);
    return times(toRgb_, {uncurve(y + lab.a * 0.002f), uncurve(y), uncurve(y - lab.b * 0.005f)});
  }

  Codes nearestCodes(const Light& light) const {
    Codes codes;
    for (int channel = 0; channel < 3; channel++) {
      const I32x4 at = toIntegers(squareRoot(within(light[channel], 0, 1)) * float(kSteps));
      const uint8_t* code = codes_[channel];
      codes[channel] = I32x4{code[at[0]], code[at[1]], code[at[2]], code[at[3]]};
    }
    return codes;
  }

  // a and b in double precision, for a colour so near a half that floats could round it wrongly.
  std::array<double, 2> exactChroma(int red, int green, int blue) const;

  float luminance(const uint8_t* pixel, bool isGrey) const {
    return isGrey ? greyLuminance_[pixel[0]]
                  : luminance_[0][pixel[0]] + luminance_[1][pixel[1]] + luminance_[2][pixel[2]];
  }

 private:
  using Matrix = std::array<F32x4, 9>;
  // Codes are looked up by the square root of light, which spreads them almost evenly.
  static constexpr int kSteps = 4095;

  static Light times(const Matrix& m, const Light& v) {
    return {m[0] * v[0] + m[1] * v[1] + m[2] * v[2], m[3] * v[0] + m[4] * v[1] + m[5] * v[2],
            m[6] * v[0] + m[7] * v[1] + m[8] * v[2]};
  }

  static F32x4 uncurve(F32x4 value) {
    const F32x4 root = greater(value, splat(6.0f / 29));
    return root * root * root + (value - root) * float(1 / kLabSlope);
  }

  const ColourSpace& space_;
  Matrix toXyz_, toRgb_;
  float curves_[3][256];
  float luminance_[3][256];
  float greyLuminance_[256];
  uint8_t codes_[3][kSteps + 1];
};

}  // namespace likeness::sharpen
