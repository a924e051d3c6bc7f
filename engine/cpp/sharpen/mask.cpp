#include "sharpen/mask.h"

#include <algorithm>
#include <cmath>

namespace likeness::sharpen {

Area reachIn(const View& view, const FaceShape& shape) {
  const auto column = [&](float x) {
    return std::clamp((x - float(view.region.left)) / view.stepX(), 0.0f, float(view.width));
  };
  const auto row = [&](float y) {
    return std::clamp((y - float(view.region.top)) / view.stepY(), 0.0f, float(view.height));
  };
  return {int(column(shape.centreX - shape.reachX)), int(row(shape.centreY - shape.reachY)),
          int(std::ceil(column(shape.centreX + shape.reachX))),
          int(std::ceil(row(shape.centreY + shape.reachY)))};
}

Mask::Mask(std::span<const FaceShape> shapes, size_t index)
    : shape_(shapes[index]), perReachX_(1 / shape_.reachX), perReachY_(1 / shape_.reachY) {
  const float core = 1 - shape_.feather * std::max(perReachX_, perReachY_);
  squaredCore_ = core * core;
  for (size_t at = 0; at < shapes.size(); at++) {
    const FaceShape& other = shapes[at];
    const float apartX = shape_.centreX - other.centreX, apartY = shape_.centreY - other.centreY;
    const float fade = shape_.neighbourFade + kGap;
    if (at == index || std::abs(apartX) > shape_.reachX + other.halfWidth + fade ||
        std::abs(apartY) > shape_.reachY + other.halfHeight + fade) {
      continue;
    }
    const float apart = std::sqrt(apartX * apartX + apartY * apartY);
    if (apart > 0) {
      neighbours_.push_back({other, apartX / apart, apartY / apart, apart / 2});
    } else {
      // Of two faces with one centre, the smaller owns what they share, or else the first.
      const bool owns =
          shape_.halfHeight == other.halfHeight ? index < at : shape_.halfHeight < other.halfHeight;
      neighbours_.push_back({other, 0, 0, owns ? fade : 0});
    }
  }
}

}  // namespace likeness::sharpen
