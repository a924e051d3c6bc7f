#pragma once

#include <vector>

#include "core/buffer.h"
#include "sharpen/lanes.h"

namespace likeness::sharpen {

// One float a pixel, in rows padded to whole lanes. A plane is false when memory ran out, and so
// is whatever is made from it, so a chain of filters needs one check at its end.
class Plane {
 public:
  Plane() = default;
  Plane(int width, int height)
      : width_(width), height_(height), values_(size_t(wholeLanes(width)) * height) {}

  explicit operator bool() const { return bool(values_); }
  int width() const { return width_; }
  int height() const { return height_; }
  int stride() const { return wholeLanes(width_); }
  size_t size() const { return values_.size(); }
  float* row(int y) { return values_.data() + size_t(y) * stride(); }
  const float* row(int y) const { return values_.data() + size_t(y) * stride(); }

 private:
  int width_ = 0, height_ = 0;
  Buffer<float> values_;
};

// A plane of `formula` applied to the same pixel of each source.
template <typename Formula, typename... Planes>
Plane combine(Formula formula, const Plane& first, const Planes&... others) {
  if (!(first && ... && others)) return {};
  Plane result(first.width(), first.height());
  for (size_t at = 0, size = result.size(); at < size; at += kLanes) {
    store(result.row(0) + at,
          formula(load<F32x4>(first.row(0) + at), load<F32x4>(others.row(0) + at)...));
  }
  return result;
}

// Edges repeat outwards in all of these.
Plane gaussian(const Plane& source, float sigma);
Plane lowestNearby(const Plane& source, int distance);
Plane highestNearby(const Plane& source, int distance);
// The mean of each 2 by 2 block.
Plane halved(const Plane& source);
// The row at a fractional `y`, with a value to spare after it.
std::vector<float> rowBetween(const Plane& source, float y);

}  // namespace likeness::sharpen
