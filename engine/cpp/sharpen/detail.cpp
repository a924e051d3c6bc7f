#include "sharpen/detail.h"

namespace likeness::sharpen {

Plane detailOf(const Plane& lightness, float radius, const Area&) {
  const Plane smooth = gaussian(lightness, 0.4f * radius);
  return combine([](F32x4 fine, F32x4 coarse) { return fine - coarse; }, smooth,
                 gaussian(smooth, radius));
}

}  // namespace likeness::sharpen
