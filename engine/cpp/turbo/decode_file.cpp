#include "turbo/decode_file.h"

#include <algorithm>

#include "turbo/failure.h"
#include "turbo/platform.h"

namespace likeness {

namespace {

// The decoder's own picture and our copy of it exist together, at up to four bytes each.
constexpr uint64_t kDecodingBytesPerPixel = 8;
constexpr uint64_t kCopyStepBytes = 1 << 20;

void copyRange(const std::string& path, uint64_t from, uint64_t to, NewFile& copy) {
  for (uint64_t at = from; at < to; at += kCopyStepBytes) {
    copy.write(readRange(path, at, std::min(kCopyStepBytes, to - at)));
  }
}

void copyWithout(const std::string& path, std::span<const double> ranges, NewFile& copy) {
  uint64_t from = 0;
  for (size_t at = 0; at + 1 < ranges.size(); at += 2) {
    copyRange(path, from, static_cast<uint64_t>(ranges[at]), copy);
    from = static_cast<uint64_t>(ranges[at] + ranges[at + 1]);
  }
  copyRange(path, from, sizeOfFile(path), copy);
}

void unpremultiply(Pixels& pixels) {
  const int colours = pixels.channels - 1;
  for (size_t at = 0; at < pixels.bytes.size(); at += pixels.channels) {
    uint8_t* pixel = &pixels.bytes[at];
    const int alpha = pixel[colours];
    if (alpha == 0 || alpha == 255) continue;
    for (int channel = 0; channel < colours; channel++) {
      pixel[channel] = uint8_t(std::min(255, (pixel[channel] * 255 + alpha / 2) / alpha));
    }
  }
}

Pixels decodeStraight(const std::string& path, int longEdge) {
  platform::Decoded decoded = platform::decode(path, longEdge);
  if (decoded.isPremultiplied) unpremultiply(decoded.pixels);
  return std::move(decoded.pixels);
}

}  // namespace

Pixels decodeFile(const std::string& path, int longEdge, std::span<const double> colourTags,
                  TemporaryFolder& temporary) {
  if (sizeOfFile(path) == 0) throw Failure("empty");
  const platform::ImageSize size = platform::imageSize(path);
  if (size.width <= 0 || size.height <= 0) throw Failure("unsupported");

  // iOS ends an app that takes too much memory instead of refusing it.
  const int fullEdge = std::max(size.width, size.height);
  const int edge = longEdge > 0 ? std::min(longEdge, fullEdge) : fullEdge;
  const uint64_t shortEdge = uint64_t(std::min(size.width, size.height)) * edge / fullEdge;
  orOutOfMemory(shortEdge * edge <= platform::freeMemory() / kDecodingBytesPerPixel);

  const int reduceTo = edge < fullEdge ? edge : 0;
  if (colourTags.empty()) return decodeStraight(path, reduceTo);
  // With no profile to see, no decoder converts the colours.
  NewFile untagged(temporary.newPath(""));
  copyWithout(path, colourTags, untagged);
  return decodeStraight(untagged.close(), reduceTo);
}

}  // namespace likeness
