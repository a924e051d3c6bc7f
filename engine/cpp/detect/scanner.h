#pragma once

#include "core/numbers.h"
#include "photo/photo.h"

namespace likeness {

// The pixel work of finding faces in one photo. It keeps nothing between calls. The search itself
// is in src/detect, where requests.ts packs the requests.
class Scanner {
 public:
  explicit Scanner(const Photo& photo) : pixels_(photo.pixels) {}

  // Runs the network over the windows that the request names, and lists what it saw.
  Answer scan(Request request) const;
  // Measures the texture of regions, which tells flat artwork from photographs.
  Answer measure(Request request) const;

 private:
  const Pixels& pixels_;
};

}  // namespace likeness
