# The settings that every local pod in this directory shares. A podspec calls this first, and then
# adds its system frameworks.
def configure_holdall_module(spec, name, summary)
  spec.name = name
  spec.summary = summary
  spec.version = '1.0.0'
  spec.homepage = 'https://holdall.app'
  spec.license = 'UNLICENSED'
  spec.author = 'Holdall'
  spec.source = { :path => '.' }
  spec.platforms = { :ios => '16.0' }
  spec.swift_version = '5.0'
  spec.source_files = '*.{mm,swift}'
  # Generates NAME-Swift.h for the pod's Objective-C++ file, and lets the app target import it.
  spec.pod_target_xcconfig = { 'DEFINES_MODULE' => 'YES' }

  install_modules_dependencies(spec)
end
