#include "turbo/files.h"

#include <algorithm>
#include <cerrno>
#include <chrono>
#include <fstream>
#include <utility>

#include "turbo/failure.h"
#include "turbo/platform.h"

namespace likeness {

namespace fs = std::filesystem;

namespace {

Failure writeFailure(int error) {
  return Failure(error == ENOSPC || error == EDQUOT ? "disk-full" : "write-failed");
}

}  // namespace

uint64_t sizeOfFile(const std::string& path) {
  std::error_code error;
  const uint64_t size = fs::file_size(path, error);
  if (error) throw Failure("missing");
  return size;
}

std::vector<uint8_t> readRange(const std::string& path, uint64_t offset, uint64_t length) {
  const uint64_t size = sizeOfFile(path);
  const uint64_t start = std::min(offset, size);
  std::vector<uint8_t> bytes(static_cast<size_t>(std::min(length, size - start)));
  std::ifstream file(path, std::ios::binary);
  file.seekg(static_cast<std::streamoff>(start));
  file.read(reinterpret_cast<char*>(bytes.data()), static_cast<std::streamsize>(bytes.size()));
  if (!file) throw Failure("missing");
  return bytes;
}

NewFile::NewFile(fs::path path) : path_(std::move(path)), file_(std::fopen(path_.c_str(), "wb")) {
  if (!file_) throw writeFailure(errno);
}

NewFile::~NewFile() {
  if (file_) std::fclose(file_);
  if (!isKept_) std::remove(path_.c_str());
}

void NewFile::write(std::span<const uint8_t> bytes) {
  if (!bytes.empty() && std::fwrite(bytes.data(), bytes.size(), 1, file_) != 1) {
    throw writeFailure(errno);
  }
}

std::string NewFile::close() {
  if (std::fclose(std::exchange(file_, nullptr)) != 0) throw writeFailure(errno);
  return path_.string();
}

TemporaryFolder::TemporaryFolder()
    : folder_(fs::path(platform::cacheFolder()) / "likeness-engine") {
  std::error_code ignored;
  fs::remove_all(folder_, ignored);
}

fs::path TemporaryFolder::newPath(const std::string& extension) {
  // Each time, since the system may clear the cache while the app runs.
  std::error_code error;
  fs::create_directories(folder_, error);
  if (error) throw writeFailure(error.value());
  using namespace std::chrono;
  const int64_t now = duration_cast<milliseconds>(system_clock::now().time_since_epoch()).count();
  lastStamp_ = std::max(now, lastStamp_ + 1);
  return folder_ / ("Likeness_" + std::to_string(lastStamp_) + extension);
}

void TemporaryFolder::remove(const fs::path& file) {
  if (file.parent_path() == folder_) std::remove(file.c_str());
}

}  // namespace likeness
