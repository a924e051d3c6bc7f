#pragma once

#include "detect/tensor.h"
#include "photo/photo.h"

namespace likeness::detect {

// A scaled, turned or mirrored rectangle of the photo.
struct Window {
  int width;
  int height;
  // The window's centre, and the steps for one of its pixels across and down, in photo pixels.
  double centreX, centreY;
  double acrossX, acrossY;
  double downX, downY;
};

// Fills `to` with the window's RGB, from -1 to 1. Transparent pixels lie over white, and what is
// outside the photo is 0. False when memory ran out.
bool drawWindow(const Pixels& pixels, const Window& window, const Tensor& to);

}  // namespace likeness::detect
