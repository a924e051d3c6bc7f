#pragma once

#include <memory>

#include "core/png_rows.h"
#include "photo/photo.h"
#include "sharpen/painter.h"

namespace likeness::sharpen {

// A finished picture, unfiltered and as one band, since a preview is not compressed. Null for no
// picture.
std::unique_ptr<PngRows> plainScanlines(std::shared_ptr<const Pixels> picture);

// The photo, painted and filtered as its rows are asked for.
std::unique_ptr<PngRows> paintedScanlines(const Pixels& photo, Painter painter);

}  // namespace likeness::sharpen
