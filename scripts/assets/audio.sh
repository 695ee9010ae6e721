# Sourced by the sound scripts: gives every clip the same format and loudness.
source "$(dirname "${BASH_SOURCE[0]}")/common.sh"

RATE=32000
TARGET_LUFS=-22
PEAK_CEILING_DB=-6
# Repeatable noise and dither, so that an unchanged script remakes the same bytes.
export SOX_OPTS='-R -V1'

calc() {
  awk "BEGIN { print $1 }"
}

# generate <out.wav> <sox effects...>
generate() {
  sox -r "$RATE" -c 1 -n -b 24 "$@"
}

# levelling_gain <in.wav>: the decibels that reach the target without passing the ceiling.
# The padding lets a clip shorter than the meter's 400 ms window be measured.
levelling_gain() {
  ffmpeg -nostdin -nostats -i "$1" -af apad=pad_dur=0.4,ebur128=peak=true -f null - 2>&1 |
    awk -v target="$TARGET_LUFS" -v ceiling="$PEAK_CEILING_DB" '
      $1 == "I:" { wanted = target - $2 }
      $1 == "Peak:" { room = ceiling - $2 }
      END { print (wanted < room ? wanted : room) }'
}

# publish <in.wav> <name> [decibels below the common level]
publish() {
  local gain
  gain=$(levelling_gain "$1")
  ffmpeg -nostdin -v error -y -i "$1" -af "volume=$(calc "$gain - ${3:-0}")dB" \
    -ac 1 -ar "$RATE" -c:a aac -b:a 56k -map_metadata -1 -bitexact -movflags +faststart \
    "$ASSETS/sounds/$2.m4a"
}

# tidy <in> <out.wav> <fade-out seconds> [sox effects...]: removes rumble and silent ends.
# The threshold is low enough to keep the breath of an "f" or a "th".
tidy() {
  sox "$1" -b 24 "$2" remix - gain -6 highpass 70 rate "$RATE" norm -6 \
    silence 1 0.002 -58d reverse silence 1 0.002 -58d fade h "$3" reverse fade h 0.008 "${@:4}"
}
