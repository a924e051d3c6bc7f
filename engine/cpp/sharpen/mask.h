#pragma once

#include <span>
#include <vector>

#include "sharpen/drawing.h"
#include "sharpen/lanes.h"

namespace likeness::sharpen {

// The pixels of the view that a face's ellipse may touch.
Area reachIn(const View& view, const FaceShape& shape);

// How much of a face's change each place takes: a feathered ellipse that also fades to nothing
// before the pixels that other faces own. It depends on no strength, which keeps Restore exact.
class Mask {
 public:
  Mask(std::span<const FaceShape> shapes, size_t index);

  const FaceShape& shape() const { return shape_; }

  // 0 at the face's centre and 1 on its ellipse, for places in the photo.
  F32x4 squaredReach(F32x4 x, F32x4 y) const {
    const F32x4 u = (x - shape_.centreX) * perReachX_, v = (y - shape_.centreY) * perReachY_;
    return u * u + v * v;
  }

  F32x4 at(F32x4 x, F32x4 y) const {
    const F32x4 squared = squaredReach(x, y);
    F32x4 weight = anyOf(squared > squaredCore_) ? feathered(x, y, squared) : splat(1);
    for (const Neighbour& neighbour : neighbours_)
      weight = lesser(weight, clearOf(neighbour, x, y));
    return weight;
  }

 private:
  struct Neighbour {
    FaceShape shape;
    // The distance to this face's side of the line that lies midway between the two centres.
    float perX, perY, atCentre;
  };

  F32x4 feathered(F32x4 x, F32x4 y, F32x4 squared) const {
    const F32x4 slopeX = (x - shape_.centreX) * (perReachX_ * perReachX_);
    const F32x4 slopeY = (y - shape_.centreY) * (perReachY_ * perReachY_);
    const F32x4 pixelsPerReach = squareRoot(squared / (slopeX * slopeX + slopeY * slopeY + 1e-20f));
    const F32x4 depth = (1.0f - squareRoot(squared)) * pixelsPerReach;
    return choose(squared > squaredCore_, ease(depth / shape_.feather), splat(1));
  }

  static F32x4 outside(const FaceShape& box, F32x4 x, F32x4 y) {
    return greater(magnitude(x - box.centreX) - box.halfWidth,
                   magnitude(y - box.centreY) - box.halfHeight);
  }

  // A neighbour owns its box, except where this face's box covers it with the nearer centre.
  F32x4 clearOf(const Neighbour& other, F32x4 x, F32x4 y) const {
    const F32x4 nearer =
        (x - shape_.centreX) * other.perX + (y - shape_.centreY) * other.perY + other.atCentre;
    const F32x4 clearance =
        greater(outside(other.shape, x, y), lesser(-outside(shape_, x, y), nearer));
    return ease((clearance - kGap) * (1 / shape_.neighbourFade));
  }

  // Keeps float error from carrying a trace of the mask over the border.
  static constexpr float kGap = 0.1f;

  const FaceShape shape_;
  const float perReachX_, perReachY_;
  // Inside this the feather is complete.
  float squaredCore_;
  std::vector<Neighbour> neighbours_;
};

}  // namespace likeness::sharpen
