#include "sharpen/lab.h"

#include <cmath>

namespace likeness::sharpen {
namespace {

// All zeros for a matrix that has no inverse, which leaves the photo's colours as they are.
std::array<double, 9> inverseOf(const std::array<double, 9>& m) {
  const auto at = [&](int row, int column) { return m[row % 3 * 3 + column % 3]; };
  std::array<double, 9> inverse;
  for (int row = 0; row < 3; row++) {
    for (int column = 0; column < 3; column++) {
      inverse[column * 3 + row] = at(row + 1, column + 1) * at(row + 2, column + 2) -
                                  at(row + 1, column + 2) * at(row + 2, column + 1);
    }
  }
  const double determinant = m[0] * inverse[0] + m[1] * inverse[3] + m[2] * inverse[6];
  for (double& value : inverse) value = std::abs(determinant) > 1e-9 ? value / determinant : 0;
  return inverse;
}

double exactCurve(double light) {
  if (light <= kLabKnee) return light * kLabSlope + 16.0 / 116;
  double root = labCurve(splat(float(light)))[0];
  for (int step = 0; step < 2; step++) root = (2 * root + light / (root * root)) / 3;
  return root;
}

}  // namespace

LabSpace::LabSpace(const ColourSpace& space) : space_(space) {
  const std::array<double, 9> inverse = inverseOf(space.matrix);
  for (int cell = 0; cell < 9; cell++) {
    toXyz_[cell] = splat(float(space.matrix[cell]));
    toRgb_[cell] = splat(float(inverse[cell]));
  }
  for (int channel = 0; channel < 3; channel++) {
    const auto& curve = space.curves[channel];
    for (int code = 0; code < 256; code++) {
      curves_[channel][code] = float(curve[code]);
      luminance_[channel][code] = float(curve[code] * space.matrix[3 + channel]);
    }
    for (int step = 0, code = 0; step <= kSteps; step++) {
      const double light = double(step * step) / (kSteps * kSteps);
      while (code < 255 && curve[code] + curve[code + 1] < 2 * light) code++;
      codes_[channel][step] = uint8_t(code);
    }
  }
  for (int code = 0; code < 256; code++) {
    greyLuminance_[code] = luminance_[0][code] + luminance_[1][code] + luminance_[2][code];
  }
}

std::array<double, 2> LabSpace::exactChroma(int red, int green, int blue) const {
  const auto curved = [&](int row) {
    const double* weights = &space_.matrix[row * 3];
    return exactCurve(weights[0] * space_.curves[0][red] + weights[1] * space_.curves[1][green] +
                      weights[2] * space_.curves[2][blue]);
  };
  const double y = curved(1);
  return {500 * (curved(0) - y), 200 * (y - curved(2))};
}

}  // namespace likeness::sharpen
