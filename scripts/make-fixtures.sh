#!/usr/bin/env bash
# Remakes the small files in test/fixtures. Needs ffmpeg with libx264, libx265 and libvpx.
set -euo pipefail
mkdir -p "$(dirname "$0")/../test/fixtures"
cd "$(dirname "$0")/../test/fixtures"

make() { ffmpeg -loglevel error -y "$@"; }
h264=(-c:v libx264 -pix_fmt yuv420p -crf 34 -movflags +faststart)

# Red above blue, so that a test can tell which way up a picture is.
upright() { echo "color=blue:s=$1:r=${2:-10},drawbox=h=ih/2:c=red:t=fill"; }

make -f lavfi -i testsrc=s=320x180:r=25 -f lavfi -i sine=330 -t 6 "${h264[@]}" -g 25 -b:a 16k clip.mp4
make -f lavfi -i "$(upright 160x90)" -t 2 "${h264[@]}" no-audio.mp4
make -f lavfi -i "$(upright 160x90 30)" -t 0.1 "${h264[@]}" tenth-of-a-second.mp4
make -f lavfi -i "$(upright 64x36 5)" -t 180.4 "${h264[@]}" 180.4s.mp4
make -f lavfi -i "$(upright 64x36 5)" -t 181 "${h264[@]}" 181s.mp4
make -f lavfi -i "$(upright 160x90)" -t 1 -c:v libx265 -x265-params log-level=none -tag:v hvc1 hevc.mp4
make -f lavfi -i "$(upright 160x90)" -t 1 "${h264[@]}" -f mov IMG_0001.MOV
make -f lavfi -i "$(upright 160x90)" -t 2.5 -c:v libvpx -f webm -live 1 no-duration.webm

# Stored on their side or upside down, with the turn in their metadata, as a phone records.
turned() {
  make -f lavfi -i "$(upright 90x160),$2" -t 1 "${h264[@]}" stored.mp4
  make -i stored.mp4 -c copy -metadata:s:v rotate="$1" "rotated-$1.mp4"
  rm stored.mp4
}
turned 90 transpose=clock
turned 180 hflip,vflip
turned 270 transpose=cclock

make -f lavfi -i "$(upright 320x240)" -frames:v 1 photo.jpg
make -f lavfi -i color=green:s=120x160 -frames:v 1 green.png
make -f lavfi -i testsrc=s=64x48:r=4 -t 1 animated.gif
