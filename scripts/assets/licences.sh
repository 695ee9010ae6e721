#!/usr/bin/env bash
# Copies the notices that the licences ask us to keep. Needs apt-get, dpkg and `npm ci`.
# Fredoka's comes with fonts.sh. Fluent Emoji's package carries none, so no script remakes it.
source "$(dirname "$0")/common.sh"

for package in festvox-us-slt-hts fluid-soundfont-gs; do
  unpack_debian "$package"
  cp "$package/usr/share/doc/$package/copyright" "$ASSETS/licences/$package.txt"
done
cp "$SCRIPTS/../../node_modules/lucide-react-native/LICENSE" "$ASSETS/licences/lucide.txt"
