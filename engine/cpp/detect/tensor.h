#pragma once

#include <cstddef>

namespace likeness::detect {

// A view of interleaved rows inside a one-pixel border, which spares 3x3 filters their edge cases.
struct Tensor {
  float* memory;
  int width;
  int height;
  int channels;

  ptrdiff_t pitch() const { return static_cast<ptrdiff_t>(width + 2) * channels; }
  size_t size() const { return pitch() * (height + 2); }
  float* at(int x, int y) const { return memory + (y + 1) * pitch() + (x + 1) * channels; }
};

}  // namespace likeness::detect
