#include "turbo/png_file.h"

#define ZLIB_CONST
#include <zlib.h>

#include <array>
#include <vector>

#include "turbo/failure.h"

namespace likeness {

namespace {

using ChunkType = std::array<uint8_t, 4>;

constexpr size_t kIdatBytes = 256 * 1024;

std::array<uint8_t, 4> bigEndianBytes(uLong value) {
  return {uint8_t(value >> 24), uint8_t(value >> 16), uint8_t(value >> 8), uint8_t(value)};
}

void writeChunk(NewFile& file, const ChunkType& type, std::span<const uint8_t> data) {
  uLong crc = crc32(0, type.data(), 4);
  // A null pointer would start the sum again.
  if (!data.empty()) crc = crc32(crc, data.data(), static_cast<uInt>(data.size()));
  file.write(bigEndianBytes(data.size()));
  file.write(type);
  file.write(data);
  file.write(bigEndianBytes(crc));
}

class IdatWriter {
 public:
  IdatWriter(NewFile& file, bool compress) : file_(file), output_(kIdatBytes) {
    const int level = compress ? Z_BEST_SPEED : Z_NO_COMPRESSION;
    orOutOfMemory(deflateInit2(&stream_, level, Z_DEFLATED, MAX_WBITS, MAX_MEM_LEVEL, Z_RLE) ==
                  Z_OK);
  }
  IdatWriter(const IdatWriter&) = delete;
  ~IdatWriter() { deflateEnd(&stream_); }

  // An empty band ends the stream.
  void write(std::span<const uint8_t> band) {
    stream_.next_in = band.data();
    stream_.avail_in = static_cast<uInt>(band.size());
    do {
      stream_.next_out = output_.data();
      stream_.avail_out = kIdatBytes;
      deflate(&stream_, band.empty() ? Z_FINISH : Z_NO_FLUSH);
      const size_t length = kIdatBytes - stream_.avail_out;
      if (length > 0) writeChunk(file_, {'I', 'D', 'A', 'T'}, {output_.data(), length});
    } while (stream_.avail_out == 0);
  }

 private:
  NewFile& file_;
  std::vector<uint8_t> output_;
  z_stream stream_{};
};

}  // namespace

void writePngFile(NewFile& file, std::span<const uint8_t> head, PngRows& rows, bool compress,
                  const std::function<void(double)>& onProgress) {
  file.write(head);
  IdatWriter idat(file, compress);
  for (;;) {
    const std::span<const uint8_t> band = *orOutOfMemory(rows.next());
    idat.write(band);
    if (band.empty()) break;
    onProgress(rows.progress());
  }
  writeChunk(file, {'I', 'E', 'N', 'D'}, {});
}

}  // namespace likeness
