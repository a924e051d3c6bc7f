#pragma once

#include "core/numbers.h"
#include "photo/photo.h"

namespace likeness {

// The pixel work of finding faces in one photo. The search itself is in src/detect.
class Scanner {
 public:
  explicit Scanner(const Photo&) {}

  // Runs the network over the windows that the request names, and lists what it saw.
  Answer scan(Request) { return std::nullopt; }
  // Measures the texture of regions, which tells flat artwork from photographs.
  Answer measure(Request) { return std::nullopt; }
};

}  // namespace likeness
