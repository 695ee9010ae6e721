#!/usr/bin/env bash
# Synthesises the notes and the interface sounds. Needs sox and ffmpeg.
source "$(dirname "$0")/audio.sh"

# Each partial is "multiple level share-of-length". Phone speakers barely play the lowest
# fundamentals, so the upper partials carry the pitch; they die first, as on a wooden bar.
PARTIALS=('1 0.40 1' '2 0.22 0.75' '3 0.09 0.5' '4 0.07 0.28' '6 0.015 0.1')

declare -A HERTZ=(
  [c4]=261.626 [d4]=293.665 [e4]=329.628 [g4]=391.995 [a4]=440
  [c5]=523.251 [d5]=587.330 [e5]=659.255 [g5]=783.991
)

# strike <out.wav> <note> <seconds>
strike() {
  local partial multiple level share length decay inputs=()
  for partial in "${PARTIALS[@]}"; do
    read -r multiple level share <<<"$partial"
    length=$(calc "$3 * $share")
    decay=$(calc "$length - 0.01")
    generate "partial$multiple.wav" synth "$length" sine "$(calc "${HERTZ[$2]} * $multiple")" \
      fade h 0.008 fade t 0 -0 "$decay" fade t 0 -0 "$decay"
    inputs+=(-v "$level" "partial$multiple.wav")
  done
  sox -m "${inputs[@]}" "$1"
}

# phrase <name> <total seconds> <note:start:seconds>...
phrase() {
  local name=$1 total=$2 step note start length inputs=()
  for step in "${@:3}"; do
    IFS=: read -r note start length <<<"$step"
    strike note.wav "$note" "$length"
    sox note.wav "step$start.wav" pad "$start" "$total"
    inputs+=("step$start.wav")
  done
  sox -m "${inputs[@]}" phrase.wav trim 0 "$total"
  publish phrase.wav "$name"
}

# knock <out.wav> <from-to hertz> <seconds>
knock() {
  local decay
  decay=$(calc "$3 - 0.004")
  generate "$1" synth "$3" sine "$2" vol 0.5 \
    fade h 0.003 fade t 0 -0 "$decay" fade t 0 -0 "$decay" pad 0 0.1
}

for note in c4 d4 e4 g4 a4 c5 d5 e5; do
  strike note.wav "$note" 1.1
  publish note.wav "note_$note"
done

phrase chime 1.4 g4:0:0.9 c5:0.24:1.15
phrase hang_up 0.8 g4:0:0.4 d4:0.18:0.6
# 2.048 s is a whole number of AAC frames, and it ends in silence, so the loop has no seam.
phrase ring 2.048 e5:0:0.4 g5:0.13:0.4 e5:0.26:0.45 e5:0.64:0.4 g5:0.77:0.4 e5:0.9:0.7

# These pack their energy into a moment and come often, so they sit below the common level.
TOUCH_DB=6

knock tap.wav 880-700 0.07
publish tap.wav tap "$TOUCH_DB"

knock lands.wav 760-620 0.05
knock settles.wav 540-440 0.13
sox settles.wav later.wav pad 0.055
sox -m -v 0.5 lands.wav -v 1 later.wav snap.wav
publish snap.wav snap "$TOUCH_DB"

generate flip.wav synth 0.16 pinknoise bandpass 1400 0.9q lowpass 3500 fade h 0.04 -0 0.11 pad 0 0.05
publish flip.wav flip "$TOUCH_DB"

generate swish.wav synth 0.65 pinknoise bandpass 1000 0.7q lowpass 3000 fade h 0.22 -0 0.42
publish swish.wav swish "$TOUCH_DB"

generate opens.wav synth 0.05 pinknoise bandpass 1900 2q fade t 0.003 -0 0.045 pad 0 0.05
generate closes.wav synth 0.09 pinknoise bandpass 1200 2q fade t 0.003 -0 0.085 pad 0 0.05
sox opens.wav closes.wav shutter.wav
publish shutter.wav shutter "$TOUCH_DB"
