#!/usr/bin/env bash
# Copies Fredoka and its licence. Needs npm.
# Android finds a font by file name and iOS by PostScript name, so the two must match.
source "$(dirname "$0")/common.sh"

unpack_npm @expo-google-fonts/fredoka@0.4.1 fredoka
for weight in 400Regular 500Medium 600SemiBold; do
  cp "fredoka/$weight/Fredoka_$weight.ttf" "$ASSETS/fonts/Fredoka-${weight:3}.ttf"
done
cp fredoka/LICENSE_FONT "$ASSETS/licences/fredoka.txt"
