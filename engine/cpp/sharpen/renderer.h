#pragma once

#include <memory>

#include "core/numbers.h"
#include "core/png_rows.h"
#include "photo/photo.h"

namespace likeness {

// Draws one photo with its faces sharpened, for previews and for saving alike.
class Renderer {
 public:
  explicit Renderer(const Photo&) {}

  // Null when memory ran out. The rows must not outlive the renderer.
  std::unique_ptr<PngRows> render(Request) { return nullptr; }
};

}  // namespace likeness
