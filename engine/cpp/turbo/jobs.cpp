#include "turbo/jobs.h"

#include <new>

#include "turbo/failure.h"

namespace likeness {

Jobs::Jobs(std::shared_ptr<facebook::react::CallInvoker> jsInvoker)
    : jsInvoker_(std::move(jsInvoker)), worker_([this] {
        while (const std::optional<Job> job = waitForJob()) perform(*job);
      }) {}

Jobs::~Jobs() {
  {
    const std::lock_guard lock(mutex_);
    isClosing_ = true;
  }
  changed_.notify_one();
  worker_.join();
}

void Jobs::start(Caller caller, std::function<void(const Progress&)> work) {
  callers_->emplace(++lastId_, std::move(caller));
  const std::lock_guard lock(mutex_);
  queue_.push_back({lastId_, std::move(work)});
  changed_.notify_one();
}

std::optional<Jobs::Job> Jobs::waitForJob() {
  std::unique_lock lock(mutex_);
  changed_.wait(lock, [this] { return isClosing_ || !queue_.empty(); });
  if (isClosing_) return std::nullopt;
  Job job = std::move(queue_.front());
  queue_.pop_front();
  return job;
}

void Jobs::perform(const Job& job) {
  const uint64_t id = job.id;
  std::string error;
  try {
    job.work([this, id](double share) {
      if (isClosing_) throw Failure("cancelled");
      onJsThread([id, share](Callers& callers) { callers.at(id).onProgress(share); });
    });
  } catch (const std::bad_alloc&) {
    error = "out-of-memory";
  } catch (const std::exception& failure) {
    error = failure.what();
  }
  onJsThread([id, error](Callers& callers) { callers.extract(id).mapped().settle(error); });
}

void Jobs::onJsThread(std::function<void(Callers&)> call) {
  jsInvoker_->invokeAsync(
      [weakCallers = std::weak_ptr(callers_), call = std::move(call)](facebook::jsi::Runtime&) {
        if (const auto callers = weakCallers.lock()) call(*callers);
      });
}

}  // namespace likeness
