#pragma once

#include "photo/photo.h"

namespace likeness {

// Makes the EXIF turn. Only those that swap width and height need memory; false when it ran out.
bool turnUpright(Pixels& pixels, int orientation);

}  // namespace likeness
