#include <algorithm>
#include <bit>
#include <cmath>
#include <cstring>

#include "core/simd.h"
#include "photo/photo.h"
#include "sharpen/lab.h"

namespace likeness {
namespace {

// The root of the summed variances of a and b, over an even grid of the visible pixels.
double chromaDeviation(const Photo& photo) {
  constexpr int kGrid = 256;
  const Pixels& pixels = photo.pixels;
  if (pixels.isGrey()) return 0;
  const sharpen::LabSpace space(photo.space);
  const auto along = [](int step, int length) {
    return static_cast<size_t>((2 * int64_t{step} + 1) * length / (2 * kGrid));
  };
  double count = 0, sumA = 0, sumB = 0, sumOfSquares = 0;
  for (int gridY = 0; gridY < kGrid; gridY++) {
    const uint8_t* row = pixels.row(static_cast<int>(along(gridY, pixels.height)));
    for (int gridX = 0; gridX < kGrid; gridX += 4) {
      sharpen::Codes codes{};
      bool isVisible[4];
      for (int lane = 0; lane < 4; lane++) {
        const uint8_t* pixel = row + along(gridX + lane, pixels.width) * pixels.channels;
        for (int channel = 0; channel < 3; channel++) codes[channel][lane] = pixel[channel];
        isVisible[lane] = !pixels.hasAlpha() || pixel[3] > 0;
      }
      const sharpen::Lab lab = space.labOf(codes);
      for (int lane = 0; lane < 4; lane++) {
        if (!isVisible[lane]) continue;
        const double a = lab.a[lane], b = lab.b[lane];
        count += 1;
        sumA += a;
        sumB += b;
        sumOfSquares += a * a + b * b;
      }
    }
  }
  if (count == 0) return 0;
  return std::sqrt(std::max(0.0, sumOfSquares - (sumA * sumA + sumB * sumB) / count) / count);
}

uint64_t stirred(uint64_t state, uint64_t word) {
  return std::rotl((state ^ word) * 0x9e3779b97f4a7c15, 29);
}

// Of every byte, in 53 bits so that a double holds it. It notices edits; it does not resist
// forgery.
double pixelHash(const Pixels& pixels) {
  // Four independent lanes keep the multiplier busy.
  uint64_t lanes[4] = {uint64_t(pixels.width), uint64_t(pixels.height), uint64_t(pixels.channels)};
  const uint8_t* at = pixels.row(0);
  const uint8_t* end = pixels.row(pixels.height);
  for (; static_cast<size_t>(end - at) >= sizeof lanes; at += sizeof lanes) {
    for (int lane = 0; lane < 4; lane++) {
      lanes[lane] = stirred(lanes[lane], load<uint64_t>(at + 8 * lane));
    }
  }
  uint64_t hash = 0;
  for (; at < end; at++) hash = stirred(hash, *at);
  for (const uint64_t lane : lanes) hash = stirred(stirred(hash, lane), 0);
  return static_cast<double>(hash >> 11);
}

}  // namespace

Answer describePhoto(const Photo& photo) {
  const Pixels& pixels = photo.pixels;
  return std::vector<double>{double(pixels.width), double(pixels.height), double(pixels.channels),
                             chromaDeviation(photo), pixelHash(pixels)};
}

}  // namespace likeness
