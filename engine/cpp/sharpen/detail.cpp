#include "sharpen/detail.h"

#include <algorithm>
#include <cmath>
#include <vector>

// docs/sharpening.md explains each step and what it guards against.
namespace likeness::sharpen {
namespace {

// Gaussian sigmas, in radii. Below the least, in pixels, a Gaussian hardly smooths.
constexpr float kGrainScale = 0.4f, kRidgeScale = 0.5f, kContrastScale = 2, kLeastSigma = 0.8f;

// In pixels. Enough to average grain out.
constexpr float kEnergySigma = 3;

// What an amount of 1 takes of each signal.
constexpr float kEdgeWeight = 0.55f, kRidgeWeight = 2.5f, kTextureWeight = 0.3f;
constexpr float kGrainWeight = -0.4f, kContrastWeight = 0.25f;

// A signal counts half where its energy is this many times the grain's.
constexpr float kEdgeThreshold = 2, kTextureThreshold = 16;
// Under this radius a face's features are themselves fine: less of what is fine is grain, and
// contrast does more of the work.
constexpr float kFullRadius = 2;
// Rounding to 8 bits alone leaves about this much.
constexpr float kLeastGrainEnergy = 0.005f;

// A face whose ridges have this share of its contrast's energy gets a gain of 1.
constexpr float kUsualCrispness = 0.02f, kLeastGain = 0.7f, kMostGain = 2;

// A faded face, with less contrast than this in L, gets up to so many times more.
constexpr float kUsualContrast = 3.5f, kMostFading = 3;

// In L, for an amount of 1.
constexpr float kMostOvershoot = 1.2f, kMostContrast = 4;
// Overshoot is reckoned at the dial's top.
constexpr float kTopAmount = 1.5f;

Plane minus(const Plane& a, const Plane& b) {
  return combine([](F32x4 x, F32x4 y) { return x - y; }, a, b);
}

Plane energyNearby(const Plane& signal, float radius) {
  return gaussian(combine([](F32x4 x) { return x * x; }, signal), std::min(radius, kEnergySigma));
}

// About 64 rows and columns of the area are enough for a statistic.
std::vector<float> someOf(const Plane& plane, const Area& area) {
  std::vector<float> values;
  for (int y = area.top; plane && y < area.bottom; y += area.height() / 64 + 1) {
    for (int x = area.left; x < area.right; x += area.width() / 64 + 1) {
      values.push_back(plane.row(y)[x]);
    }
  }
  return values;
}

float energyIn(const Plane& signal, const Area& area) {
  const std::vector<float> values = someOf(signal, area);
  float sum = 1e-6f;
  for (float value : values) sum += value * value;
  return sum / float(values.size() + 1);
}

// The calmest fifth of a face is skin, where all that is fine is grain.
float grainEnergyIn(const Plane& fineEnergy, const Area& face) {
  std::vector<float> values = someOf(fineEnergy, face);
  if (values.empty()) return kLeastGrainEnergy;
  const auto calm = values.begin() + values.size() / 5;
  std::nth_element(values.begin(), calm, values.end());
  return *calm + kLeastGrainEnergy;
}

F32x4 aboveGrain(F32x4 energy, float threshold) { return energy / (energy + threshold); }

F32x4 softlyLimited(F32x4 value, float limit) { return value * limit / (limit + magnitude(value)); }

}  // namespace

Plane detailOf(const Plane& lightness, float radius, const Area& face) {
  const auto blurred = [&](const Plane& plane, float scale) {
    return gaussian(plane, std::max(kLeastSigma, scale * radius));
  };
  const Plane smooth = blurred(lightness, kGrainScale);
  Plane edges = minus(smooth, blurred(smooth, 1));
  Plane contrast = minus(smooth, edges);
  contrast = minus(contrast, blurred(contrast, kContrastScale));
  Plane ridges = minus(edges, blurred(edges, kRidgeScale));
  const float contrastEnergy = energyIn(contrast, face);
  const float gain =
      std::clamp(kUsualCrispness * contrastEnergy / energyIn(ridges, face), kLeastGain, kMostGain);
  const float smallness = std::max(1.0f, kFullRadius / radius);
  const float contrastWeight =
      smallness * kContrastWeight *
      std::clamp(kUsualContrast / std::sqrt(contrastEnergy), 1.0f, kMostFading);

  const Plane fine = minus(lightness, smooth);
  const Plane fineEnergy = energyNearby(fine, radius);
  const float grain = grainEnergyIn(fineEnergy, face);
  const float edgeGrain = grain / (smallness * smallness);
  const auto textureShare = [=](F32x4 energy) {
    return aboveGrain(energy, kTextureThreshold * grain);
  };

  edges = combine(
      [=](F32x4 edge, F32x4 ridge, F32x4 edgeEnergy, F32x4 finest, F32x4 finestEnergy) {
        return gain * aboveGrain(edgeEnergy, kEdgeThreshold * edgeGrain) *
                   (kEdgeWeight * edge + kRidgeWeight * ridge) +
               kTextureWeight * textureShare(finestEnergy) * finest;
      },
      edges, ridges, energyNearby(edges, radius), fine, fineEnergy);
  ridges = {};

  const int distance = int(std::ceil(radius));
  edges = combine(
      [](F32x4 edge, F32x4 value, F32x4 lowest, F32x4 highest) {
        const F32x4 down = (lowest - value) / kTopAmount, up = (highest - value) / kTopAmount;
        const F32x4 inRange = lesser(greater(edge, down), up);
        return inRange + softlyLimited(edge - inRange, kMostOvershoot);
      },
      edges, smooth, lowestNearby(smooth, distance), highestNearby(smooth, distance));

  // A crisp face's finest texture is its own, so less of it is taken for grain.
  const float grainWeight = kGrainWeight * std::min(1.0f, gain * gain);
  return combine(
      [=](F32x4 edge, F32x4 broad, F32x4 finest, F32x4 finestEnergy) {
        return edge + contrastWeight * softlyLimited(broad, kMostContrast) +
               grainWeight * (1.0f - textureShare(finestEnergy)) * finest;
      },
      edges, contrast, fine, fineEnergy);
}

}  // namespace likeness::sharpen
