#include "sharpen/scanlines.h"

#include <algorithm>
#include <cstdint>
#include <cstring>

namespace likeness::sharpen {
namespace {

constexpr size_t kSaveBandBytes = 256 << 10;
constexpr uint8_t kNoFilter = 0, kPaethFilter = 4;

class Bands : public PngRows {
 public:
  Bands(const Pixels& shape, size_t bandBytes)
      : height_(shape.height),
        lineBytes_(shape.rowBytes() + 1),
        band_(std::clamp<size_t>(bandBytes / lineBytes_, 1, shape.height) * lineBytes_) {}

  std::optional<std::span<const uint8_t>> next() override {
    if (!band_) return std::nullopt;
    size_t filled = 0;
    for (; row_ < height_ && filled < band_.size(); row_++, filled += lineBytes_) {
      if (!writeLine(row_, band_.data() + filled)) return std::nullopt;
    }
    return std::span<const uint8_t>(band_.data(), filled);
  }

  double progress() const override { return double(row_) / height_; }

 private:
  virtual bool writeLine(int row, uint8_t* line) = 0;

  const int height_;
  const size_t lineBytes_;
  Buffer<uint8_t> band_;
  int row_ = 0;
};

class PlainBands : public Bands {
 public:
  explicit PlainBands(std::shared_ptr<const Pixels> picture)
      : Bands(*picture, SIZE_MAX), picture_(std::move(picture)) {}

 private:
  bool writeLine(int row, uint8_t* line) override {
    line[0] = kNoFilter;
    std::memcpy(line + 1, picture_->row(row), picture_->rowBytes());
    return true;
  }

  const std::shared_ptr<const Pixels> picture_;
};

// PNG's Paeth filter in bytes alone, so that compilers do sixteen at once. Both rows have a pixel
// of zeros before them.
void filterPaeth(const uint8_t* __restrict row, const uint8_t* __restrict above, size_t length,
                 int channels, uint8_t* __restrict filtered) {
  const auto apart = [](uint8_t a, uint8_t b) { return uint8_t(std::max(a, b) - std::min(a, b)); };
  const uint8_t *lefts = row - channels, *corners = above - channels;
  for (size_t at = 0; at < length; at++) {
    const uint8_t left = lefts[at], up = above[at], corner = corners[at];
    const uint8_t fromLeft = apart(up, corner), fromUp = apart(left, corner);
    // On one side of the corner the two distances add up, and the corner cannot be nearest.
    const uint8_t fromCorner = (up < corner) == (left < corner) ? 255 : apart(fromLeft, fromUp);
    const uint8_t side = fromLeft <= fromUp ? left : up;
    filtered[at] = uint8_t(row[at] - (std::min(fromLeft, fromUp) <= fromCorner ? side : corner));
  }
}

class PaintedBands : public Bands {
 public:
  PaintedBands(const Pixels& photo, Painter painter)
      : Bands(photo, kSaveBandBytes),
        photo_(photo),
        painter_(std::move(painter)),
        rows_(2 * (photo.rowBytes() + photo.channels)) {
    std::fill_n(rows_.data(), rows_.size(), 0);
  }

 private:
  uint8_t* rowAt(int y) { return rows_.data() + y % 2 * (rows_.size() / 2) + photo_.channels; }

  bool writeLine(int y, uint8_t* line) override {
    if (!rows_) return false;
    std::memcpy(rowAt(y), photo_.row(y), photo_.rowBytes());
    if (!painter_.paint(y, rowAt(y))) return false;
    line[0] = kPaethFilter;
    filterPaeth(rowAt(y), rowAt(y + 1), photo_.rowBytes(), photo_.channels, line + 1);
    return true;
  }

  const Pixels& photo_;
  Painter painter_;
  // This row and the one above, in turns.
  Buffer<uint8_t> rows_;
};

}  // namespace

std::unique_ptr<PngRows> plainScanlines(std::shared_ptr<const Pixels> picture) {
  return picture ? std::make_unique<PlainBands>(std::move(picture)) : nullptr;
}

std::unique_ptr<PngRows> paintedScanlines(const Pixels& photo, Painter painter) {
  return std::make_unique<PaintedBands>(photo, std::move(painter));
}

}  // namespace likeness::sharpen
