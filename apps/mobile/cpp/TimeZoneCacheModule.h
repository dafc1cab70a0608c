#pragma once

#include <HoldallSpecsJSI.h>
#include <jsi/hermes-interfaces.h>

namespace facebook::react {

// Hermes reads the time zone once, and React Native does not tell it about a change.
class TimeZoneCacheModule : public NativeTimeZoneCacheCxxSpec<TimeZoneCacheModule> {
 public:
  explicit TimeZoneCacheModule(std::shared_ptr<CallInvoker> jsInvoker)
      : NativeTimeZoneCacheCxxSpec(std::move(jsInvoker)) {}

  void resetCache(jsi::Runtime &runtime) {
    if (auto *hermesRuntime = jsi::castInterface<facebook::hermes::IHermes>(&runtime)) {
      hermesRuntime->resetTimezoneCache();
    }
  }
};

} // namespace facebook::react
