#pragma once

#include <span>

#include "photo/photo.h"

namespace likeness {

// A preview's unfiltered scanlines as sRGB with alpha, for a canvas, which takes no profile.
// Empty when memory ran out.
Buffer<uint8_t> toScreenPixels(const Photo& photo, std::span<const uint8_t> scanlines, int width);

}  // namespace likeness
