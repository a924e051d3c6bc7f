#include "detect/texture.h"

#include <algorithm>
#include <cmath>
#include <vector>

namespace likeness::detect {
namespace {

constexpr float kClipped = 0.92f;

float levelsAt(std::vector<float>& values, size_t percent) {
  if (values.empty()) return 0;
  const auto nth = values.begin() + values.size() * percent / 100;
  std::nth_element(values.begin(), nth, values.end());
  return *nth * 127.5f;
}

}  // namespace

Texture measureTexture(const Tensor& image) {
  std::vector<float> steps, colours;
  for (int y = 1; y < image.height; y++) {
    for (int x = 1; x < image.width; x++) {
      const float *own = image.at(x, y), *left = image.at(x - 1, y), *above = image.at(x, y - 1);
      const auto [least, most] = std::minmax({own[0], own[1], own[2]});
      const bool isOutside = least == 0 && most == 0;
      if (isOutside || least > kClipped || most < -kClipped) continue;
      float step = 0;
      for (int c = 0; c < 3; c++) {
        step = std::max({step, std::abs(own[c] - left[c]), std::abs(own[c] - above[c])});
      }
      steps.push_back(step);
      colours.push_back(most - least);
    }
  }
  return {levelsAt(steps, 25), levelsAt(steps, 90), levelsAt(colours, 50)};
}

}  // namespace likeness::detect
