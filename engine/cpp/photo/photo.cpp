#include "photo/photo.h"

#include <algorithm>

namespace likeness {

std::optional<Photo> preparePhoto(Pixels decoded, int, Request colour) {
  Photo photo{std::move(decoded), {}};
  for (int channel = 0; channel < 3; channel++) {
    std::copy_n(colour.begin() + channel * 256, 256, photo.space.curves[channel].begin());
  }
  std::copy_n(colour.begin() + 3 * 256, 9, photo.space.matrix.begin());
  return photo;
}

Answer describePhoto(const Photo& photo) {
  const Pixels& pixels = photo.pixels;
  return std::vector<double>{double(pixels.width), double(pixels.height), double(pixels.channels)};
}

}  // namespace likeness
