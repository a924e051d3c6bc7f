#pragma once

#include <cstdint>
#include <functional>
#include <span>

#include "core/png_rows.h"
#include "turbo/files.h"

namespace likeness {

// Writes `head`, the rows as IDAT chunks, and IEND. Throws a `Failure`.
void writePngFile(NewFile& file, std::span<const uint8_t> head, PngRows& rows, bool compress,
                  const std::function<void(double)>& onProgress);

}  // namespace likeness
