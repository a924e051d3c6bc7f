#include "photo/upright.h"

#include <algorithm>
#include <cstring>

namespace likeness {
namespace {

template <int kChannels>
void reversePixels(uint8_t* bytes, size_t count) {
  for (uint8_t *left = bytes, *right = bytes + (count - 1) * kChannels; left < right;
       left += kChannels, right -= kChannels) {
    uint8_t held[kChannels];
    std::memcpy(held, left, kChannels);
    std::memcpy(left, right, kChannels);
    std::memcpy(right, held, kChannels);
  }
}

void reverseRows(Pixels& pixels) {
  for (int top = 0, bottom = pixels.height - 1; top < bottom; top++, bottom--) {
    std::swap_ranges(pixels.row(top), pixels.row(top + 1), pixels.row(bottom));
  }
}

// Not inlined: WebAssembly engines optimise a function between its calls, never during one.
template <int kChannels>
[[gnu::noinline]] void copyColumn(uint8_t* to, const uint8_t* from, ptrdiff_t step, int length) {
  for (int x = 0; x < length; x++) std::memcpy(to + x * kChannels, from + x * step, kChannels);
}

// Stored columns become rows. It goes a strip at a time, so that the rows being read stay cached.
template <int kChannels>
bool transposePixels(Pixels& stored, bool fromRight, bool fromBottom) {
  constexpr int kStrip = 256;
  Pixels upright{stored.height, stored.width, kChannels,
                 Buffer<uint8_t>(stored.rowBytes() * stored.height)};
  if (!upright.bytes) return false;
  const ptrdiff_t step = static_cast<ptrdiff_t>(stored.rowBytes()) * (fromBottom ? -1 : 1);
  for (int left = 0; left < upright.width; left += kStrip) {
    const int length = std::min(kStrip, upright.width - left);
    const uint8_t* firstRow = stored.row(fromBottom ? stored.height - 1 - left : left);
    for (int y = 0; y < upright.height; y++) {
      const uint8_t* from = firstRow + (fromRight ? stored.width - 1 - y : y) * kChannels;
      copyColumn<kChannels>(upright.row(y) + left * kChannels, from, step, length);
    }
  }
  stored = std::move(upright);
  return true;
}

template <int kChannels>
bool turnPixels(Pixels& pixels, int orientation) {
  if (orientation >= 5) {
    return transposePixels<kChannels>(pixels, orientation >= 7,
                                      orientation == 6 || orientation == 7);
  }
  if (orientation == 2) {
    for (int y = 0; y < pixels.height; y++) reversePixels<kChannels>(pixels.row(y), pixels.width);
  } else if (orientation == 3) {
    reversePixels<kChannels>(pixels.row(0), static_cast<size_t>(pixels.width) * pixels.height);
  } else if (orientation == 4) {
    reverseRows(pixels);
  }
  return true;
}

}  // namespace

bool turnUpright(Pixels& pixels, int orientation) {
  constexpr std::array kByChannels{turnPixels<1>, turnPixels<2>, turnPixels<3>, turnPixels<4>};
  return kByChannels[pixels.channels - 1](pixels, orientation);
}

}  // namespace likeness
