#!/usr/bin/env bash
# Regenerates the OpenAPI file and the API client, and fails if either was out of date.
set -euo pipefail

get_checksum() { cat server/openapi.yaml src/lib/api/generated/* | cksum; }

previous_checksum=$(get_checksum)
npm run --silent generate:api >/dev/null
if [[ "$(get_checksum)" != "$previous_checksum" ]]; then
  echo 'server/openapi.yaml or src/lib/api/generated was out of date. Commit the new files.' >&2
  exit 1
fi
