#!/usr/bin/env bash
# Builds both release bundles, compiles them to Hermes bytecode, and checks
# their size and that they hold nothing from dev/.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly MAX_BYTECODE_BYTES=5500000
readonly OUTPUT_DIRECTORY=build/bundles

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

mkdir -p "$OUTPUT_DIRECTORY"
for platform in ios android; do
  bundle="$OUTPUT_DIRECTORY/$platform.js"
  bytecode="$OUTPUT_DIRECTORY/$platform.hbc"
  npx react-native bundle --platform "$platform" --dev false --entry-file index.js \
    --bundle-output "$bundle" --sourcemap-output "$bundle.map"

  if grep -qF "\"$PWD/dev/" "$bundle.map"; then
    echo "The $platform bundle contains a module from dev/." >&2
    exit 1
  fi

  # hermes-compiler has no build for Linux on Arm.
  if [[ "$(uname -sm)" == "Linux aarch64" ]]; then
    echo "$platform: bundled; bytecode is not compiled on this processor"
    continue
  fi
  "$hermesc" -O -w -emit-binary -output-source-map -out "$bytecode" "$bundle"
  byte_count=$(($(wc -c <"$bytecode")))
  echo "$platform: $byte_count bytes of bytecode (at most $MAX_BYTECODE_BYTES)"
  ((byte_count <= MAX_BYTECODE_BYTES))
done

# The debug entry point is otherwise built only on a phone.
npx react-native bundle --platform ios --dev false --minify false --entry-file dev/phone.tsx \
  --bundle-output "$OUTPUT_DIRECTORY/phone.js"
npx react-native codegen --platform all --outputPath build/codegen >/dev/null
