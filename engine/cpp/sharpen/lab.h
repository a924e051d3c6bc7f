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
  // A parabola in the fourth root is within 1%, and one Halley step reaches float precision.
  const F32x4 fourth = squareRoot(squareRoot(cube));
  F32x4 root = (0.3145f * fourth + 0.7381f) * fourth - 0.0503f;
  const F32x4 guess = root * root * root, both = guess + cube;
  root *= (both + cube) / (both + guess);
  return root + (light - cube) * float(kLabSlope);
}

inline F32x4 lightnessOf(F32x4 luminance) { return 116.0f * labCurve(luminance) - 16.0f; }

// Between a photo's 8-bit codes and CIELAB.
class LabSpace {
 public:
  explicit LabSpace(const ColourSpace& space);

  float lightOf(int channel, int code) const { return curves_[channel][code]; }
  Light xyzOf(const Light& rgb) const { return times(toXyz_, rgb); }

  // From X, Y and Z after `labCurve`.
  static Lab labOfCurved(F32x4 x, F32x4 y, F32x4 z) {
    return {116.0f * y - 16.0f, 500.0f * (x - y), 200.0f * (y - z)};
  }

  Lab labOf(const Codes& codes) const {
    const Light xyz = xyzOf(
        {gather(curves_[0], codes[0]), gather(curves_[1], codes[1]), gather(curves_[2], codes[2])});
    return labOfCurved(labCurve(xyz[0]), labCurve(xyz[1]), labCurve(xyz[2]));
  }

  // Linear RGB, outside 0 to 1 where the colour is outside the gamut.
  Light lightOf(const Lab& lab) const {
    const F32x4 y = (lab.l + 16.0f) * (1.0f / 116);
    return times(toRgb_, {uncurve(y + lab.a * 0.002f), uncurve(y), uncurve(y - lab.b * 0.005f)});
  }

  // The nearest code to a light is found in two moves, of which only the first suits lanes.
  static I32x4 stepOf(F32x4 light) {
    return toIntegers(squareRoot(within(light, 0, 1)) * float(kSteps));
  }
  uint8_t codeAt(int channel, int step) const { return codes_[channel][step]; }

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
