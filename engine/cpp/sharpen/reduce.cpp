#include "sharpen/reduce.h"

#include <algorithm>
#include <cstdint>

#include "sharpen/lanes.h"

namespace likeness::sharpen {
namespace {

// Calls `take` with each of `from` pixels that lies under pixel `at` of `to`, and its share.
template <typename Take>
void forCovered(int at, int from, int to, Take take) {
  const int64_t start = int64_t(at) * from, end = start + from;
  const float perUnit = 1 / float(from);
  for (int64_t pixel = start / to; pixel * to < end; pixel++) {
    const int units = int(std::min(end, (pixel + 1) * to) - std::max(start, pixel * to));
    take(int(pixel), float(units) * perUnit);
  }
}

// Colours count by their alpha, or the hidden colour of clear pixels would show at their edges.
void addWeighted(const uint8_t* row, size_t length, int channels, float share, float* sums) {
  for (size_t at = 0; at < length; at += channels) {
    const float weight = share * row[at + channels - 1];
    for (int channel = 0; channel < channels - 1; channel++) {
      sums[at + channel] += weight * row[at + channel];
    }
    sums[at + channels - 1] += weight;
  }
}

void addPlain(const uint8_t* __restrict row, size_t length, float share, float* __restrict sums) {
  for (size_t at = 0; at < length; at++) sums[at] += share * row[at];
}

}  // namespace

Pixels reduce(const Pixels& source, const View& view) {
  const Area& region = view.region;
  const int channels = source.channels;
  const size_t length = size_t(region.width()) * channels;
  const auto rowOf = [&](int y) { return source.row(region.top + y) + region.left * channels; };
  Pixels result{view.width, view.height, channels,
                Buffer<uint8_t>(size_t(view.width) * view.height * channels)};
  Buffer<float> sums(length + kLanes);
  if (!result.bytes || !sums) return {};

  for (int y = 0; y < view.height; y++) {
    if (view.width == region.width() && view.height == region.height()) {
      std::copy_n(rowOf(y), length, result.row(y));
      continue;
    }
    std::fill_n(sums.data(), sums.size(), 0.0f);
    forCovered(y, region.height(), view.height, [&](int row, float share) {
      if (source.hasAlpha()) {
        addWeighted(rowOf(row), length, channels, share, sums.data());
      } else {
        addPlain(rowOf(row), length, share, sums.data());
      }
    });
    for (int x = 0; x < view.width; x++) {
      F32x4 mean = splat(0);
      forCovered(x, region.width(), view.width, [&](int column, float share) {
        mean += share * load<F32x4>(sums.data() + column * channels);
      });
      if (source.hasAlpha()) {
        const float alpha = mean[channels - 1];
        mean /= std::max(alpha, 1e-6f);
        mean[channels - 1] = alpha;
      }
      const I32x4 codes = toIntegers(within(mean, 0, 255));
      for (int channel = 0; channel < channels; channel++) {
        result.row(y)[x * channels + channel] = uint8_t(codes[channel]);
      }
    }
  }
  return result;
}

}  // namespace likeness::sharpen
