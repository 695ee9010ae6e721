#!/usr/bin/env bash
# Builds pictures.json from Fluent Emoji and our own drawings. Needs node and npm.
source "$(dirname "$0")/common.sh"

unpack_npm @iconify-json/fluent-emoji-flat@1.2.6 emoji
node "$SCRIPTS/pictures.mjs" emoji/icons.json "$ASSETS/pictures.json"
