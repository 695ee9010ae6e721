#!/usr/bin/env bash
# Cuts the animal recordings from their Debian packages.
# Needs apt-get, dpkg, node, sox and ffmpeg.
source "$(dirname "$0")/audio.sh"

for package in openttd-opensfx fluid-soundfont-gs scratch; do
  unpack_debian "$package"
done
OPENSFX=openttd-opensfx/usr/share/games/openttd/baseset/opensfx/opensfx.cat
SOUNDFONT=fluid-soundfont-gs/usr/share/sounds/sf2/FluidR3_GS.sf2

extract() {
  node "$SCRIPTS/extractSample.mjs" "$@" >source.wav
}

from_scratch() {
  ffmpeg -nostdin -v fatal -y -i "scratch/usr/share/scratch/Media/Sounds/Animal/$1" source.wav
}

# animal <name> [gap seconds]: with a gap, a very short call is heard twice.
animal() {
  tidy source.wav call.wav 0.04 ${2:+pad "$2" repeat 1 trim "$2"} pad 0 0.05
  publish call.wav "animal_$1"
}

extract "$OPENSFX" 36
animal sheep
extract "$OPENSFX" 37
animal cow
extract "$OPENSFX" 38
animal horse
extract "$OPENSFX" 66
animal bird
extract "$SOUNDFONT" 'Dog Bark'
animal dog 0.16
from_scratch Cat.mp3
animal cat 0.35
from_scratch Duck.wav
animal duck 0.14
from_scratch Rooster.wav
animal rooster
from_scratch Owl.wav
animal owl 0.25
