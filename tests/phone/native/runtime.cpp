// Runs a script on React Native's JavaScriptCore runtime, with the real module as `nativeEngine`.
// The script ends the runtime by calling `finish` with the text to print.

#include <jsc/JSCRuntime.h>

#include <condition_variable>
#include <deque>
#include <fstream>
#include <iostream>
#include <mutex>
#include <sstream>

#include "turbo/NativeLikenessEngine.h"

using namespace facebook;

namespace {

// Like React Native's invoker, it drops what arrives after the runtime has gone.
class EventLoop : public react::CallInvoker {
 public:
  void invokeAsync(react::CallFunc&& call) noexcept override {
    const std::lock_guard lock(mutex_);
    if (!isClosed_) calls_.push_back(std::move(call));
    arrived_.notify_one();
  }
  void invokeSync(react::CallFunc&&) override { std::abort(); }

  react::CallFunc next() {
    std::unique_lock lock(mutex_);
    arrived_.wait(lock, [this] { return !calls_.empty(); });
    react::CallFunc call = std::move(calls_.front());
    calls_.pop_front();
    return call;
  }

  void close() {
    const std::lock_guard lock(mutex_);
    isClosed_ = true;
    calls_.clear();
  }

 private:
  std::mutex mutex_;
  std::condition_variable arrived_;
  std::deque<react::CallFunc> calls_;
  bool isClosed_ = false;
};

}  // namespace

int main(int, char** arguments) {
  std::stringstream script;
  script << std::ifstream(arguments[1]).rdbuf();

  const auto loop = std::make_shared<EventLoop>();
  // Held here as well, as the module manager does, so that it outlives the runtime.
  const auto module = std::make_shared<react::NativeLikenessEngine>(loop);
  const std::unique_ptr<jsi::Runtime> runtime = jsc::makeJSCRuntime();
  jsi::Runtime& js = *runtime;

  bool isFinished = false;
  const auto finish = [&](jsi::Runtime&, const jsi::Value&, const jsi::Value* text, size_t) {
    std::cout << text->asString(js).utf8(js) << std::endl;
    isFinished = true;
    return jsi::Value();
  };
  js.global().setProperty(js, "nativeEngine", jsi::Object::createFromHostObject(js, module));
  js.global().setProperty(js, "finish",
                          jsi::Function::createFromHostFunction(
                              js, jsi::PropNameID::forAscii(js, "finish"), 1, finish));

  js.evaluateJavaScript(std::make_shared<jsi::StringBuffer>(script.str()), arguments[1]);
  while (!isFinished) loop->next()(js);

  loop->close();
  react::LongLivedObjectCollection::get(js).clear();
}
