#!/usr/bin/env bash
# Remakes src/assets on Debian 12. Each script names the programs that it needs.
# The results are committed, so running and testing the app need none of them.
set -euo pipefail

for job in fonts pictures tones speech animals licences; do
  "$(dirname "$0")/$job.sh"
done
