#include "wasm/screen.h"

#include <wasm_simd128.h>

#include <cmath>

#include "core/simd.h"

namespace likeness {
namespace {

// Fine enough that an sRGB photo comes out as it went in.
constexpr int kLightSteps = 1 << 14;

// XYZ over the D65 white to linear sRGB.
constexpr double kXyzToScreen[3][3] = {{3.0799803, -1.5371515, -0.5428213},
                                       {-0.9212477, 1.8759900, 0.0452473},
                                       {0.0528905, -0.2040413, 1.1512321}};

const std::array<uint8_t, kLightSteps + 1>& screenCodes() {
  static const auto codes = [] {
    std::array<uint8_t, kLightSteps + 1> table;
    for (int step = 0; step <= kLightSteps; step++) {
      const double light = double(step) / kLightSteps;
      const double code =
          light <= 0.0031308 ? 12.92 * light : 1.055 * std::pow(light, 1 / 2.4) - 0.055;
      table[step] = static_cast<uint8_t>(255 * code + 0.5);
    }
    return table;
  }();
  return codes;
}

// What each code of one channel adds to the screen's red, green and blue, in steps of light.
std::array<F32x4, 256> sharesOf(const ColourSpace& space, int channel) {
  F32x4 full{};
  for (int screen = 0; screen < 3; screen++) {
    for (int axis = 0; axis < 3; axis++) {
      full[screen] += kLightSteps * kXyzToScreen[screen][axis] * space.matrix[3 * axis + channel];
    }
  }
  std::array<F32x4, 256> shares;
  for (int code = 0; code < 256; code++) shares[code] = full * splat(space.curves[channel][code]);
  return shares;
}

}  // namespace

Buffer<uint8_t> toScreenPixels(const Photo& photo, std::span<const uint8_t> scanlines, int width) {
  const int channels = photo.pixels.channels, next = photo.pixels.isGrey() ? 0 : 1;
  const bool hasAlpha = photo.pixels.hasAlpha();
  const size_t height = scanlines.size() / (1 + width * channels);
  Buffer<uint8_t> screen(4 * width * height);
  if (!screen) return screen;

  const auto& codes = screenCodes();
  const auto red = sharesOf(photo.space, 0), green = sharesOf(photo.space, 1),
             blue = sharesOf(photo.space, 2);
  const uint8_t* from = scanlines.data();
  uint8_t* to = screen.data();
  for (size_t y = 0; y < height; y++) {
    from++;  // The filter's number.
    for (int x = 0; x < width; x++, from += channels, to += 4) {
      const F32x4 light = red[from[0]] + green[from[next]] + blue[from[2 * next]] + splat(0.5f);
      const v128_t rounded = wasm_i32x4_trunc_sat_f32x4(v128_t(light));
      const v128_t steps = wasm_i32x4_min(wasm_i32x4_max(rounded, wasm_i32x4_splat(0)),
                                          wasm_i32x4_splat(kLightSteps));
      for (int lane = 0; lane < 3; lane++) to[lane] = codes[steps[lane]];
      to[3] = hasAlpha ? from[channels - 1] : 255;
    }
  }
  return screen;
}

}  // namespace likeness
