#!/usr/bin/env bash
# Exports the Android and iOS release bundles, and checks their size and content.
set -euo pipefail

output_directory=.output/bundles
max_bundle_bytes=8000000
demo_password=$(node --print "require('./dev/demo-accounts.json').password")

EXPO_PUBLIC_API_URL=https://api.example.edu \
  expo export --platform android --platform ios --output-dir "$output_directory" >/dev/null

for bundle in "$output_directory"/_expo/static/js/{android,ios}/*.hbc; do
  byte_count=$(wc -c <"$bundle")
  echo "$bundle: $byte_count bytes"
  if ((byte_count > max_bundle_bytes)); then
    echo "The bundle exceeds $max_bundle_bytes bytes." >&2
    exit 1
  fi
  if grep --quiet --fixed-strings -e "$demo_password" -e 'Dev menu' "$bundle"; then
    echo 'The bundle contains code from dev/.' >&2
    exit 1
  fi
  # Only the compiled stylesheet names this theme variable.
  if ! grep --quiet --fixed-strings -e '--primary-foreground' "$bundle"; then
    echo 'The bundle lacks the compiled NativeWind theme.' >&2
    exit 1
  fi
done
