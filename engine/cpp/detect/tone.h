#pragma once

#include "detect/tensor.h"

namespace likeness::detect {

// How to recolour a window, so that a faded print looks like the photos that the model knows.
struct Tone {
  // The radius in pixels over which brightness and contrast are evened out, or 0 to leave them.
  double reach;
  // The mean and deviation of brightness to aim for, on the scale from -1 to 1.
  double level;
  double contrast;
  // From 0 for the photo's own colours to 1 for skin colour throughout.
  double tint;
};

void applyTone(const Tone& tone, const Tensor& image);

}  // namespace likeness::detect
