export interface NativeLibrary {
  name: string;
  /** The name of a text file in this directory. */
  licence: 'Apache-2.0' | 'BSD-3-Clause' | 'MIT' | 'Proprietary';
  copyright?: string;
  /** Absent when both apps link the library. */
  platform?: 'android' | 'ios';
}

const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/**
 * The libraries that CocoaPods or Gradle downloads, or that an npm package vendors. SQLite, Boost,
 * minizip, BLAKE3 and fastpbkdf2 are absent because their licences require no notice in a binary.
 */
export const NATIVE_LIBRARIES: NativeLibrary[] = [
  { name: 'AndroidX', licence: 'Apache-2.0', platform: 'android' },
  {
    name: 'Apache Commons Lang',
    licence: 'Apache-2.0',
    copyright:
      'Copyright The Apache Software Foundation. This product includes software developed at The Apache Software Foundation (https://www.apache.org/).',
    platform: 'android',
  },
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  { name: 'EventBus', licence: 'Apache-2.0', platform: 'android' },
  { name: 'fast_float', licence: 'MIT', copyright: 'Copyright (c) 2021 The fast_float authors' },
  { name: 'fbjni and SoLoader', licence: 'Apache-2.0', platform: 'android' },
  {
    name: 'fmt',
    licence: 'MIT',
    copyright: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  { name: 'Folly', licence: 'Apache-2.0' },
  { name: 'Fresco', licence: 'MIT', copyright: META_COPYRIGHT, platform: 'android' },
  {
    name: 'glog',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  {
    name: 'Google Play Billing, Play services and ML Kit',
    licence: 'Proprietary',
    platform: 'android',
  },
  { name: 'Guava', licence: 'Apache-2.0', platform: 'android' },
  { name: 'Hermes', licence: 'MIT', copyright: META_COPYRIGHT },
  { name: 'Kotlin and kotlinx.coroutines', licence: 'Apache-2.0', platform: 'android' },
  { name: 'Material Components', licence: 'Apache-2.0', platform: 'android' },
  {
    name: 'MMKV',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright (C) 2018 THL A29 Limited, a Tencent company. All rights reserved.',
  },
  { name: 'ncrypto', licence: 'MIT', copyright: 'Copyright (c) 2025 Node.js' },
  { name: 'OkHttp and Okio', licence: 'Apache-2.0', platform: 'android' },
  { name: 'OpenSSL', licence: 'Apache-2.0' },
  { name: 'simdutf', licence: 'MIT', copyright: 'Copyright 2021 The simdutf authors' },
  {
    name: 'SocketRocket',
    licence: 'BSD-3-Clause',
    copyright: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
    platform: 'ios',
  },
  {
    name: 'SSZipArchive',
    licence: 'MIT',
    copyright: 'Copyright (c) ZipArchive, https://github.com/ZipArchive',
    platform: 'ios',
  },
  { name: 'Zip4j', licence: 'Apache-2.0', platform: 'android' },
];
