// A window is drawn in two steps: its part of the photo is averaged down by a whole factor, and
// that patch is sampled bilinearly. So no pyramid is kept, whatever the photo's size.

#include "detect/window.h"

#include <algorithm>
#include <cmath>

#include "core/simd.h"

namespace likeness::detect {
namespace {

// Averaging more rows than this into one changes nothing that the network sees.
constexpr int kMostRows = 8;

// The blocks of `factor` pixels that a window touches along one axis of the photo.
struct Blocks {
  int first;
  int count;
};

Blocks blocksUnder(double centre, double reach, int factor, int length) {
  const double last = (length - 1) / factor;
  const int first = static_cast<int>(std::clamp((centre - reach) / factor - 1, 0.0, last));
  return {first,
          static_cast<int>(std::clamp((centre + reach) / factor + 1, 0.0, last)) - first + 1};
}

void addRow(const Pixels& pixels, const uint8_t* __restrict from, size_t length,
            uint16_t* __restrict sums) {
  if (!pixels.hasAlpha()) {
    for (size_t i = 0; i < length; i++) sums[i] += from[i];
    return;
  }
  const int colours = pixels.channels - 1;
  for (size_t i = 0; i < length; i += pixels.channels) {
    for (int c = 0; c < colours; c++) {
      sums[i + c] += 255 - ((255 - from[i + c]) * from[i + colours] + 127) / 255;
    }
  }
}

// Writes red, green, blue and a spare lane for each block.
bool reduce(const Pixels& pixels, int factor, Blocks across, Blocks down, float* to) {
  using U16x4 = uint16_t __attribute__((vector_size(8)));
  using Sums = int __attribute__((vector_size(16)));
  const int left = across.first * factor, channels = pixels.channels;
  const int width = std::min(across.count * factor, pixels.width - left);
  const size_t length = static_cast<size_t>(width) * channels;
  Buffer<uint16_t> sums(length + 4);
  if (!sums) return false;
  for (int block = down.first; block < down.first + down.count; block++) {
    const int top = block * factor, height = std::min(factor, pixels.height - top);
    const int rows = std::min(height, kMostRows);
    std::fill_n(sums.data(), sums.size(), 0);
    for (int row = 0; row < rows; row++) {
      const int y = top + (2 * row + 1) * height / (2 * rows);
      addRow(pixels, pixels.row(y) + left * channels, length, sums.data());
    }
    const uint16_t* from = sums.data();
    for (int x = 0; x < width; x += factor, to += 4) {
      const int columns = std::min(factor, width - x);
      Sums total{};
      for (int column = 0; column < columns; column++, from += channels) {
        total += __builtin_convertvector(load<U16x4>(from), Sums);
      }
      const F32x4 mean = __builtin_convertvector(total, F32x4) / (127.5f * rows * columns) - 1.0f;
      store(to, pixels.isGrey() ? splat(mean[0]) : mean);
    }
  }
  return true;
}

}  // namespace

bool drawWindow(const Pixels& pixels, const Window& window, const Tensor& to) {
  const auto& [width, height, centreX, centreY, acrossX, acrossY, downX, downY] = window;
  const double step = std::sqrt(acrossX * acrossX + acrossY * acrossY);
  const int factor = static_cast<int>(std::clamp(step + 0.25, 1.0, 4096.0));
  const double reachX = (std::abs(acrossX) * width + std::abs(downX) * height) / 2;
  const double reachY = (std::abs(acrossY) * width + std::abs(downY) * height) / 2;
  const Blocks across = blocksUnder(centreX, reachX, factor, pixels.width);
  const Blocks down = blocksUnder(centreY, reachY, factor, pixels.height);
  const size_t pitch = static_cast<size_t>(across.count) * 4;
  Buffer<float> patch(pitch * down.count);
  if (!patch || !reduce(pixels, factor, across, down, patch.data())) return false;

  const double perBlock = 1.0 / factor;
  for (int y = 0; y < height; y++) {
    const double firstU = 0.5 - width / 2.0, v = y + 0.5 - height / 2.0;
    double photoX = centreX + firstU * acrossX + v * downX;
    double photoY = centreY + firstU * acrossY + v * downY;
    float* pixel = to.at(0, y);
    // Each store's spare lane is overwritten by the next, or falls in the border.
    for (int x = 0; x < width; x++, pixel += 3, photoX += acrossX, photoY += acrossY) {
      if (!(photoX >= 0 && photoY >= 0 && photoX < pixels.width && photoY < pixels.height)) {
        store(pixel, F32x4{});
        continue;
      }
      const double patchX = std::max(photoX * perBlock - 0.5 - across.first, 0.0);
      const double patchY = std::max(photoY * perBlock - 0.5 - down.first, 0.0);
      const int column = static_cast<int>(patchX), row = static_cast<int>(patchY);
      const float* upper = patch.data() + row * pitch + column * 4;
      const float* lower = row + 1 < down.count ? upper + pitch : upper;
      const int right = column + 1 < across.count ? 4 : 0;
      const auto blend = [](F32x4 a, F32x4 b, float share) { return a + (b - a) * share; };
      const auto along = [&](const float* from) {
        return blend(load<F32x4>(from), load<F32x4>(from + right), patchX - column);
      };
      store(pixel, blend(along(upper), along(lower), patchY - row));
    }
  }
  return true;
}

}  // namespace likeness::detect
