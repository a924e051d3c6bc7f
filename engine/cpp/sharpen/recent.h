#pragma once

#include <algorithm>
#include <list>
#include <memory>

namespace likeness::sharpen {

// Keeps the values used last, within a budget of bytes. Whoever holds a dropped value keeps it.
template <typename Key, typename Value>
class Recent {
 public:
  explicit Recent(size_t budget) : budget_(budget) {}

  // `make` runs if the key is not kept. Null when it gives null.
  template <typename Make>
  std::shared_ptr<Value> get(const Key& key, Make make) {
    const auto found = std::find_if(entries_.begin(), entries_.end(),
                                    [&](const Entry& entry) { return entry.key == key; });
    if (found != entries_.end()) {
      entries_.splice(entries_.begin(), entries_, found);
      return found->value;
    }
    const std::shared_ptr<Value> value = make();
    if (!value) return nullptr;
    entries_.push_front({key, value, value->bytes()});
    used_ += value->bytes();
    for (; used_ > budget_; entries_.pop_back()) used_ -= entries_.back().bytes;
    return value;
  }

 private:
  struct Entry {
    Key key;
    std::shared_ptr<Value> value;
    size_t bytes;
  };

  const size_t budget_;
  size_t used_ = 0;
  std::list<Entry> entries_;
};

}  // namespace likeness::sharpen
