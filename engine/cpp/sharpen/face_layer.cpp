#include "sharpen/face_layer.h"

#include <algorithm>
#include <cmath>

#include "sharpen/detail.h"

namespace likeness::sharpen {
namespace {

// A larger face is filtered on a coarser grid, which bounds its time and memory.
constexpr float kLargestRadius = 8;
constexpr int kSamples = 4096;
constexpr double kDriftAllowed = 0.02;
constexpr int kShiftRounds = 8;

}  // namespace

std::shared_ptr<const FaceLayer> FaceLayer::make(const Pixels& pixels, const Relighter& relighter,
                                                 Mask mask) {
  const auto layer = std::make_shared<FaceLayer>(pixels, relighter, std::move(mask));
  return layer->build() ? layer : nullptr;
}

FaceLayer::FaceLayer(const Pixels& pixels, const Relighter& relighter, Mask mask)
    : pixels_(pixels), relighter_(relighter), mask_(std::move(mask)) {
  FaceShape context = mask_.shape();
  context.reachX += kDetailReach * context.radius;
  context.reachY += kDetailReach * context.radius;
  area_ = reachIn({{0, 0, pixels.width, pixels.height}, pixels.width, pixels.height}, context);
  step_ = int(std::ceil(context.radius / kLargestRadius));
}

bool FaceLayer::build() {
  const FaceShape& shape = mask_.shape();
  const Plane lightness = readLightness();
  if (!lightness) return false;
  FaceShape middle = shape;
  middle.reachX = 0.8f * shape.halfWidth;
  middle.reachY = 0.8f * shape.halfHeight;
  const Area face = reachIn({area_, lightness.width(), lightness.height()}, middle);
  Plane detail = detailOf(lightness, shape.radius / float(step_), face);
  if (!detail) return false;
  taperAndCentre(detail);
  levels_.push_back(std::move(detail));
  while (levels_.back().height() > 4) {
    levels_.push_back(halved(levels_.back()));
    if (!levels_.back()) return false;
  }
  takeSamples();
  return true;
}

Plane FaceLayer::readLightness() const {
  Plane plane((area_.width() + step_ - 1) / step_, (area_.height() + step_ - 1) / step_);
  if (!plane) return {};
  const LabSpace& space = relighter_.space();
  const int channels = pixels_.channels;
  const bool isGrey = pixels_.isGrey();
  for (int y = 0; y < plane.height(); y++) {
    float* sums = plane.row(y);
    std::fill_n(sums, plane.stride(), 0.0f);
    for (int down = 0; down < step_; down++) {
      const uint8_t* row = pixels_.row(std::min(area_.top + y * step_ + down, pixels_.height - 1));
      for (int across = 0; across < step_; across++) {
        for (int x = 0; x < plane.width(); x++) {
          const int column = std::min(area_.left + x * step_ + across, pixels_.width - 1);
          sums[x] += space.luminance(row + column * channels, isGrey);
        }
      }
    }
    for (int x = 0; x < plane.width(); x += kLanes) {
      store(sums + x, lightnessOf(load<F32x4>(sums + x) / float(step_ * step_)));
    }
  }
  return plane;
}

// The feather is a hard edge on a large face, so the detail itself dies away between the box and
// the ellipse. Its mean under the mask is taken out in the same shape.
void FaceLayer::taperAndCentre(Plane& detail) const {
  const FaceShape& shape = mask_.shape();
  const float box = shape.halfHeight / shape.reachY;
  const auto visit = [&](auto action) {
    for (int row = 0; row < detail.height(); row++) {
      const F32x4 y = splat(float(area_.top) + (float(row) + 0.5f) * float(step_));
      for (int column = 0; column < detail.width(); column += kLanes) {
        const F32x4 x = float(area_.left) + (countFrom(column) + 0.5f) * float(step_);
        const F32x4 taper = ease((1.0f - mask_.squaredReach(x, y)) / (1 - box * box));
        const I32x4 isInside = countFrom(column) < float(detail.width());
        action(detail.row(row) + column, choose(isInside, taper, splat(0)), x, y);
      }
    }
  };
  double sum = 0, weight = 1e-9;
  visit([&](float* values, F32x4 taper, F32x4 x, F32x4 y) {
    const F32x4 share = taper * mask_.at(x, y);
    sum += sumOf(share * load<F32x4>(values));
    weight += sumOf(share);
  });
  const float mean = float(sum / weight);
  visit([&](float* values, F32x4 taper, F32x4, F32x4) {
    store(values, taper * (load<F32x4>(values) - mean));
  });
}

void FaceLayer::takeSamples() {
  // Every pixel of a small face; otherwise an even spread that no pattern in the photo can match.
  const int64_t pixelCount = int64_t(area_.width()) * area_.height();
  const bool takesAll = pixelCount <= kSamples;
  const auto spread = [](int sample, uint32_t turn, int length) {
    return int(uint64_t(uint32_t(sample) * turn) * uint64_t(length) >> 32);
  };
  for (int sample = 0; sample < std::min<int64_t>(pixelCount, kSamples); sample++) {
    const int column = area_.left + (takesAll ? sample % area_.width()
                                              : spread(sample, 0xc13fa9a9, area_.width()));
    const int row = area_.top + (takesAll ? sample / area_.width()
                                          : spread(sample, 0x91e10da5, area_.height()));
    const F32x4 x = splat(float(column) + 0.5f);
    const float y = float(row) + 0.5f, weight = mask_.at(x, splat(y))[0];
    if (weight == 0) continue;
    const uint8_t* pixel = pixels_.row(row) + column * pixels_.channels;
    sampleColours_.insert(sampleColours_.end(), pixel, pixel + pixels_.channels);
    sampleDetail_.push_back(weight * detailAt(0, x, y)[0]);
    sampleMask_.push_back(weight);
  }
}

size_t FaceLayer::bytes() const {
  size_t floats = sampleDetail_.capacity() + sampleMask_.capacity();
  for (const Plane& level : levels_) floats += level.size();
  return floats * sizeof(float) + sampleColours_.capacity();
}

double FaceLayer::lightnessSum(const uint8_t* colours) const {
  double sum = 0;
  for (size_t at = 0; at < sampleMask_.size(); at += kLanes) {
    F32x4 luminance = splat(0);
    for (size_t lane = 0; lane < kLanes && at + lane < sampleMask_.size(); lane++) {
      luminance[lane] =
          relighter_.space().luminance(colours + (at + lane) * pixels_.channels, pixels_.isGrey());
    }
    sum += sumOf(lightnessOf(luminance));
  }
  return sum;
}

// The detail has a mean of zero, so all drift comes from what the pixels cannot take.
Dose FaceLayer::doseFor(float amount) const {
  const int count = int(sampleMask_.size());
  double wanted = lightnessSum(sampleColours_.data()), weight = 0;
  for (int at = 0; at < count; at++) {
    wanted += amount * sampleDetail_[at];
    weight += sampleMask_[at];
  }
  std::vector<float> changes(count);
  std::vector<uint8_t> colours;
  Dose dose{amount, 0};
  double response = weight, lastExcess = 0, lastMove = 0;
  for (int round = 0; round < kShiftRounds; round++) {
    for (int at = 0; at < count; at++) {
      changes[at] = amount * sampleDetail_[at] + dose.shift * sampleMask_[at];
    }
    colours = sampleColours_;
    relighter_.apply(colours.data(), changes.data(), count);
    const double excess = lightnessSum(colours.data()) - wanted;
    if (std::abs(excess) <= kDriftAllowed * weight) break;
    if (round > 0) response = std::clamp((excess - lastExcess) / lastMove, weight / 4, weight);
    lastExcess = excess;
    lastMove = -excess / response;
    dose.shift += float(lastMove);
  }
  return dose;
}

inline F32x4 FaceLayer::detailAt(size_t level, F32x4 x, float y) const {
  const Plane& plane = levels_[level];
  const float perPixel = 1 / float(step_ << level);
  const float row =
      std::clamp((y - float(area_.top)) * perPixel - 0.5f, 0.0f, float(plane.height() - 1));
  const float* upper = plane.row(int(row));
  const float* lower = plane.row(std::min(int(row) + 1, plane.height() - 1));
  const float down = row - float(int(row)), last = float(plane.width() - 1);
  const auto between = [&](F32x4 column) {
    const I32x4 at = toIntegers(column);
    const F32x4 above = gather(upper, at);
    return above + (gather(lower, at) - above) * down;
  };
  const F32x4 column = within((x - float(area_.left)) * perPixel - 0.5f, 0, last);
  const F32x4 left = rounded(column - 0.499f), before = between(left);
  return before + (between(lesser(left + 1.0f, splat(last))) - before) * (column - left);
}

void FaceLayer::addRow(const View& view, int row, int left, int right, Dose dose,
                       float* changes) const {
  const float stepX = view.stepX(), stepY = view.stepY();
  size_t level = 0;
  while (level + 1 < levels_.size() && 1.7f * float(step_ << level) < std::min(stepX, stepY)) {
    level++;
  }
  const float y = float(view.region.top) + (float(row) + 0.5f) * stepY;
  for (int column = left; column < right; column += kLanes) {
    const F32x4 x = float(view.region.left) + (countFrom(column) + 0.5f) * stepX;
    if (!anyOf(mask_.squaredReach(x, splat(y)) < 1.0f)) continue;
    const F32x4 change = mask_.at(x, splat(y)) * (dose.amount * detailAt(level, x, y) + dose.shift);
    float* sums = changes + (column - left);
    store(sums, load<F32x4>(sums) + change);
  }
}

}  // namespace likeness::sharpen
