#pragma once

#include <span>
#include <string>

#include "photo/photo.h"
#include "turbo/files.h"

namespace likeness {

// The file's stored pixels with straight alpha, through the system's decoder. `longEdge` and
// `colourTags` are those of `DecodeRequest` in src/host.ts. Throws a `Failure`.
Pixels decodeFile(const std::string& path, int longEdge, std::span<const double> colourTags,
                  TemporaryFolder& temporary);

}  // namespace likeness
