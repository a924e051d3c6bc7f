#pragma once

#include "photo/photo.h"

namespace likeness {

// Drops alpha that is opaque everywhere and colour that is neutral everywhere, in place. `isBgr`
// says that four-channel pixels have blue first.
void foldChannels(Pixels& pixels, bool isBgr);

}  // namespace likeness
