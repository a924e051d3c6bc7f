#include "detect/tone.h"

#include <algorithm>
#include <cmath>
#include <vector>

#include "core/simd.h"

namespace likeness::detect {
namespace {

constexpr int kCell = 8;
// Keeps the grain of an empty sky from being stretched into shapes.
constexpr float kLeastDeviation = 0.06f;
// Skin's red, green and blue over its brightness.
constexpr F32x4 kSkin{1.16f, 0.82f, 0.65f, 0};

inline float brightness(const float* rgb) {
  return 0.299f * rgb[0] + 0.587f * rgb[1] + 0.114f * rgb[2];
}

struct Levels {
  float gain;
  float offset;
};

// For each corner of a cell, what brings the brightness around it to the tone's.
std::vector<Levels> levelsAround(const Tone& tone, const Tensor& image) {
  const int columns = image.width / kCell, rows = image.height / kCell;
  // The sum, the sum of squares and the count.
  std::vector<F32x4> cells(columns * rows), bands(columns);
  for (int y = 0; y < image.height; y++) {
    for (int x = 0; x < image.width; x++) {
      const float value = brightness(image.at(x, y));
      if (value != 0) cells[y / kCell * columns + x / kCell] += F32x4{value, value * value, 1, 0};
    }
  }
  const int reach = static_cast<int>(tone.reach) / kCell;
  const auto around = [reach](int corner, int count, const F32x4* first, int pitch) {
    F32x4 sum{};
    for (int i = std::max(corner - reach, 0); i < std::min(corner + reach, count); i++) {
      sum += first[i * pitch] * (reach - std::abs(i + 0.5f - corner));
    }
    return sum;
  };
  std::vector<Levels> levels;
  for (int row = 0; row <= rows; row++) {
    for (int x = 0; x < columns; x++) bands[x] = around(row, rows, &cells[x], columns);
    for (int column = 0; column <= columns; column++) {
      const F32x4 sums = around(column, columns, bands.data(), 1);
      const float count = std::max(sums[2], 1.0f), mean = sums[0] / count;
      const float variance = std::max(sums[1] / count - mean * mean, 0.0f);
      const float gain = tone.contrast / std::sqrt(variance + kLeastDeviation * kLeastDeviation);
      levels.push_back({gain, static_cast<float>(tone.level) - gain * mean});
    }
  }
  return levels;
}

inline Levels between(Levels a, Levels b, int step) {
  const float share = (step + 0.5f) / kCell;
  return {a.gain + (b.gain - a.gain) * share, a.offset + (b.offset - a.offset) * share};
}

}  // namespace

void applyTone(const Tone& tone, const Tensor& image) {
  if (tone.reach == 0 && tone.tint == 0) return;
  const int corners = image.width / kCell + 1;
  const std::vector<Levels> levels =
      tone.reach > 0 ? levelsAround(tone, image)
                     : std::vector<Levels>(corners * (image.height / kCell + 1), {1, 0});
  const float tint = tone.tint;
  for (int y = 0; y < image.height; y++) {
    const Levels *upper = &levels[y / kCell * corners], *lower = upper + corners;
    float* pixel = image.at(0, y);
    for (int cell = 0; cell + 1 < corners; cell++) {
      const Levels left = between(upper[cell], lower[cell], y % kCell);
      const Levels right = between(upper[cell + 1], lower[cell + 1], y % kCell);
      for (int x = 0; x < kCell; x++, pixel += 3) {
        const auto [gain, offset] = between(left, right, x);
        const float before = brightness(pixel);
        if (before == 0) continue;
        const float after = before * gain + offset;
        const F32x4 own = load<F32x4>(pixel) + (after - before);
        const F32x4 rgb = own + (kSkin * (after + 1) - 1.0f - own) * tint;
        for (int c = 0; c < 3; c++) pixel[c] = std::clamp(rgb[c], -1.0f, 1.0f);
      }
    }
  }
}

}  // namespace likeness::detect
