#pragma once

#include "photo/photo.h"
#include "sharpen/drawing.h"

namespace likeness::sharpen {

// Each pixel of the view is the mean of the area that it covers. No bytes when memory ran out.
Pixels reduce(const Pixels& source, const View& view);

}  // namespace likeness::sharpen
