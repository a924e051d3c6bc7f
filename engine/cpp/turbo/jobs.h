#pragma once

#include <React/Bridging.h>
#include <React/CallInvoker.h>

#include <atomic>
#include <condition_variable>
#include <deque>
#include <functional>
#include <memory>
#include <mutex>
#include <optional>
#include <string>
#include <thread>
#include <tuple>
#include <unordered_map>

namespace likeness {

// Takes the share done. Throws a `Failure` once nobody waits for the work any more.
using Progress = std::function<void(double)>;

// Runs work in order on one thread and settles its promises on the JavaScript thread. Promises and
// callbacks never reach the worker, so a result that outlives its runtime is simply dropped.
class Jobs {
 public:
  explicit Jobs(std::shared_ptr<facebook::react::CallInvoker> jsInvoker);
  // Drops the jobs that have not begun, and waits for the one that has.
  ~Jobs();

  // `Result` is one type, or none for a promise of nothing.
  template <typename... Result, typename Work>
  facebook::react::AsyncPromise<Result...> run(facebook::jsi::Runtime& runtime, Work work,
                                               Progress onProgress = nullptr) {
    facebook::react::AsyncPromise<Result...> promise(runtime, jsInvoker_);
    auto result = std::make_shared<std::optional<std::tuple<Result...>>>();
    auto settle = [promise, result](const std::string& error) mutable {
      if (!*result) return promise.reject(error);
      std::apply([&](Result&... value) { promise.resolve(std::move(value)...); }, **result);
    };
    start({std::move(settle), std::move(onProgress)},
          [work = std::move(work), result](const Progress& progress) {
            if constexpr (sizeof...(Result) == 0) {
              work(progress);
              result->emplace();
            } else {
              result->emplace(work(progress));
            }
          });
    return promise;
  }

 private:
  struct Caller {
    std::function<void(const std::string& error)> settle;
    Progress onProgress;
  };
  using Callers = std::unordered_map<uint64_t, Caller>;
  struct Job {
    uint64_t id;
    std::function<void(const Progress&)> work;
  };

  void start(Caller caller, std::function<void(const Progress&)> work);
  std::optional<Job> waitForJob();
  void perform(const Job& job);
  void onJsThread(std::function<void(Callers&)> call);

  const std::shared_ptr<facebook::react::CallInvoker> jsInvoker_;
  // Used on the JavaScript thread only.
  const std::shared_ptr<Callers> callers_ = std::make_shared<Callers>();
  uint64_t lastId_ = 0;

  std::mutex mutex_;
  std::condition_variable changed_;
  std::deque<Job> queue_;
  std::atomic<bool> isClosing_ = false;
  // Last, so that it starts once the rest exists.
  std::thread worker_;
};

}  // namespace likeness
