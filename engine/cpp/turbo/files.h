#pragma once

#include <cstdint>
#include <cstdio>
#include <filesystem>
#include <memory>
#include <span>
#include <string>
#include <vector>

namespace likeness {

// Everything here throws a `Failure`.

uint64_t sizeOfFile(const std::string& path);

// Shorter than `length` where the file ends.
std::vector<uint8_t> readRange(const std::string& path, uint64_t offset, uint64_t length);

// A file being written, which is removed again unless it is kept.
class NewFile {
 public:
  explicit NewFile(std::filesystem::path path);
  NewFile(const NewFile&) = delete;
  ~NewFile();

  void write(std::span<const uint8_t> bytes);
  // Completes the file and gives its path.
  std::string close();
  void keep() { isKept_ = true; }

 private:
  const std::filesystem::path path_;
  std::FILE* file_;
  bool isKept_ = false;
};

// The engine's temporary files.
class TemporaryFolder {
 public:
  // Sweeps what an earlier run left behind.
  TemporaryFolder();

  // No name comes twice, also across runs: `Image` caches by URI, and galleries show the name.
  std::filesystem::path newPath(const std::string& extension);
  void remove(const std::filesystem::path& file);

 private:
  const std::filesystem::path folder_;
  int64_t lastStamp_ = 0;
};

}  // namespace likeness
