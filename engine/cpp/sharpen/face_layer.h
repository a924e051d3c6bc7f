#pragma once

#include <memory>
#include <vector>

#include "photo/photo.h"
#include "sharpen/drawing.h"
#include "sharpen/mask.h"
#include "sharpen/plane.h"
#include "sharpen/relighter.h"

namespace likeness::sharpen {

// A face's change in L is `mask * (amount * detail + shift)`.
struct Dose {
  float amount, shift;
};

// All that is known of a face before its strength is: its detail and its mask.
class FaceLayer {
 public:
  // Null when memory ran out.
  static std::shared_ptr<const FaceLayer> make(const Pixels& pixels, const Relighter& relighter,
                                               Mask mask);

  FaceLayer(const Pixels& pixels, const Relighter& relighter, Mask mask);

  size_t bytes() const;

  // Finds the shift that holds the face's mean L after clamping and rounding.
  Dose doseFor(float amount) const;

  // Adds the change to one row of a view. `changes` starts at column `left`, and has a lane to
  // spare after column `right`.
  void addRow(const View& view, int row, int left, int right, Dose dose, float* changes) const;

 private:
  bool build();
  Plane readLightness() const;
  void taperAndCentre(Plane& detail) const;
  void takeSamples();
  double driftOf(Dose dose, int count) const;

  const Pixels& pixels_;
  const Relighter& relighter_;
  const Mask mask_;
  // The detail covers this part of the photo, with one value for `step_` by `step_` pixels.
  Area area_;
  int step_;
  // The detail, then halved again and again for reduced views.
  std::vector<Plane> levels_;

  // Pixels spread over the mask, on which a dose is tried. Their detail is already masked.
  std::vector<uint8_t> sampleColours_;
  std::vector<float> sampleDetail_, sampleMask_;
};

}  // namespace likeness::sharpen
