#include "sharpen/plane.h"

#include <algorithm>
#include <cmath>
#include <vector>

namespace likeness::sharpen {
namespace {

// e to the -x. The library's differs between platforms in its last bit.
double decay(double x) {
  double value = 1 - x / 65536;
  for (int squaring = 0; squaring < 16; squaring++) value *= value;
  return value;
}

// Filters down the columns, then along the rows. `start` takes the middle value, and `fold` takes
// in the two values at each distance from it.
template <typename Start, typename Fold>
Plane separable(const Plane& source, int distance, Start start, Fold fold) {
  // Several sums at once hide the wait for each addition.
  constexpr int kGroup = 4;
  const int width = source.width(), height = source.height(), stride = source.stride();
  Plane result(width, height), padded(stride + 2 * distance, 1);
  if (!source || !result || !padded) return {};
  std::vector<const float*> lines(2 * distance + 1);
  const float** middle = lines.data() + distance;

  const auto filterGroup = [&]<int kCount>(float* to, int x) {
    F32x4 sums[kCount];
    for (int i = 0; i < kCount; i++) sums[i] = start(load<F32x4>(middle[0] + x + i * kLanes));
    for (int away = 1; away <= distance; away++) {
      const float *before = middle[-away] + x, *after = middle[away] + x;
      for (int i = 0; i < kCount; i++) {
        sums[i] =
            fold(sums[i], load<F32x4>(before + i * kLanes), load<F32x4>(after + i * kLanes), away);
      }
    }
    for (int i = 0; i < kCount; i++) store(to + x + i * kLanes, sums[i]);
  };
  const auto filterLines = [&](float* to) {
    int x = 0;
    for (; x + kGroup * kLanes <= stride; x += kGroup * kLanes) {
      filterGroup.template operator()<kGroup>(to, x);
    }
    for (; x < stride; x += kLanes) filterGroup.template operator()<1>(to, x);
  };

  float* line = padded.row(0) + distance;
  for (int y = 0; y < height; y++) {
    for (int away = -distance; away <= distance; away++) {
      middle[away] = source.row(std::clamp(y + away, 0, height - 1));
    }
    filterLines(line);
    std::fill(line - distance, line, line[0]);
    std::fill(line + width, line + stride + distance, line[width - 1]);
    for (int away = -distance; away <= distance; away++) middle[away] = line + away;
    filterLines(result.row(y));
  }
  return result;
}

template <typename Pick>
Plane extremeNearby(const Plane& source, int distance, Pick pick) {
  return separable(
      source, distance, [](F32x4 middle) { return middle; },
      [=](F32x4 best, F32x4 before, F32x4 after, int) { return pick(best, pick(before, after)); });
}

}  // namespace

Plane gaussian(const Plane& source, float sigma) {
  const int distance = int(2.5f * sigma + 0.5f);
  std::vector<float> weights(distance + 1);
  float total = -1;
  for (int away = 0; away <= distance; away++) {
    weights[away] = float(decay(away * away / (2.0 * sigma * sigma)));
    total += 2 * weights[away];
  }
  for (float& weight : weights) weight /= total;
  const float* weight = weights.data();
  return separable(
      source, distance, [=](F32x4 middle) { return middle * weight[0]; },
      [=](F32x4 sum, F32x4 before, F32x4 after, int away) {
        return sum + (before + after) * weight[away];
      });
}

Plane lowestNearby(const Plane& source, int distance) {
  return extremeNearby(source, distance, [](F32x4 a, F32x4 b) { return lesser(a, b); });
}

Plane highestNearby(const Plane& source, int distance) {
  return extremeNearby(source, distance, [](F32x4 a, F32x4 b) { return greater(a, b); });
}

Plane halved(const Plane& source) {
  Plane result((source.width() + 1) / 2, (source.height() + 1) / 2);
  if (!source || !result) return {};
  for (int y = 0; y < result.height(); y++) {
    const float* upper = source.row(2 * y);
    const float* lower = source.row(std::min(2 * y + 1, source.height() - 1));
    for (int x = 0; x < result.stride(); x++) {
      const int left = std::min(2 * x, source.width() - 1);
      const int right = std::min(2 * x + 1, source.width() - 1);
      result.row(y)[x] = (upper[left] + upper[right] + lower[left] + lower[right]) * 0.25f;
    }
  }
  return result;
}

std::vector<float> rowBetween(const Plane& source, float y) {
  const float place = std::clamp(y, 0.0f, float(source.height() - 1));
  const float* upper = source.row(int(place));
  const float* lower = source.row(std::min(int(place) + 1, source.height() - 1));
  const float down = place - float(int(place));
  std::vector<float> row(source.stride() + 1);
  for (int x = 0, end = source.width(); x < end; x += kLanes) {
    const F32x4 above = load<F32x4>(upper + x);
    store(row.data() + x, above + (load<F32x4>(lower + x) - above) * down);
  }
  return row;
}

}  // namespace likeness::sharpen
