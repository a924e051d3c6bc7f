#pragma once

#include <cstdint>
#include <string>

#include "photo/photo.h"

// All that differs between the phones: ios/platform.mm and android/src/main/jni/platform.cpp.
namespace likeness::platform {

struct ImageSize {
  int width = 0;
  int height = 0;
};

struct Decoded {
  Pixels pixels;
  bool isPremultiplied = false;
};

// A folder of the app's own, which the system may empty.
std::string cacheFolder();

// The bytes that the app can still take before the system ends it.
uint64_t freeMemory();

// From the header alone. Zero if the system's decoder does not know the file.
ImageSize imageSize(const std::string& path);

// The stored values: not turned, and in the file's own colour space. `longEdge` is 0 for full size.
// Throws a `Failure`.
Decoded decode(const std::string& path, int longEdge);

}  // namespace likeness::platform
