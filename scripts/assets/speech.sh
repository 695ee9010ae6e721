#!/usr/bin/env bash
# Synthesises the letters, numbers, colours, shapes and callers.
# Needs festival with the festvox-us-slt-hts voice, sox and ffmpeg.
source "$(dirname "$0")/audio.sh"

TEACHING_PACE=0.78
# Without its hyphen, "yo-yo" is read as "yoy-oh".
OBJECTS=(
  Apple Ball Cat Dog Egg Fish Grapes House 'Ice cream' Juice Kite Leaf Moon
  Nest Orange Pig Queen Rainbow Sun Tree Umbrella Violin Whale Xylophone Yo-yo Zebra
)

# say <out.wav> <text> <pace> [sox effects...]
say() {
  local start
  start=$(festival --batch "$SCRIPTS/voice.scm" "(speak \"$2\" $3 \"spoken.wav\")")
  sox spoken.wav text.wav trim "$start"
  tidy text.wav "$1" 0.01 "${@:4}"
}

# word <name> <word>
word() {
  say word.wav "$2." "$TEACHING_PACE" pad 0 0.05
  # The voice swallows the "t" of "eight", leaving the letter A, so it borrows one from "tea".
  if [[ $2 == eight ]]; then
    say t.wav tea. "$TEACHING_PACE" trim 0 0.09 fade h 0 0.09 0.05 gain -4 pad 0 0.05
    sox word.wav t.wav released.wav
    mv released.wav word.wav
  fi
  publish word.wav "$1"
}

# chat <character> <pace> <pitch shift in cents> <sentences...>
# The closing silence is the child's turn to talk before the loop starts again.
chat() {
  local sentence parts=()
  for sentence in "${@:4}"; do
    parts+=("sentence${#parts[@]}.wav")
    say "${parts[-1]}" "$sentence" "$2" speed "$3c" rate "$RATE" pad 0 0.35
  done
  sox "${parts[@]}" chat.wav pad 0 1.15
  publish chat.wav "voice_$1"
}

for object in "${OBJECTS[@]}"; do
  letter=${object:0:1}
  say letter.wav "${letter/A/aletter}." "$TEACHING_PACE" pad 0 0.4
  say object.wav "$object." "$TEACHING_PACE" pad 0 0.05
  sox letter.wav object.wav both.wav
  publish both.wav "letter_${letter,}"
done

count=0
for number in one two three four five six seven eight nine ten; do
  word "number_$((++count))" "$number"
done
for colour in red orange yellow green blue purple pink brown; do
  word "colour_$colour" "$colour"
done
for shape in circle square triangle star heart diamond; do
  word "shape_$shape" "$shape"
done

# Resampling shifts the pitch without a warble, but it changes the speed too; each pace allows for that.
chat bear 1.1 -480 'Hello, this is Bear.' 'I had honey on my toast.' 'What did you eat today?'
chat rabbit 0.82 220 "Hi there, it's Rabbit." 'I went hopping in the garden, and I found a carrot.' 'Do you like to hop?'
chat fox 0.96 0 'Good day, this is Fox.' 'I saw a yellow butterfly on my walk.' 'What did you see today?'
chat panda 0.9 -220 "Hello, friend. It's Panda." 'I had a nap under a tree.' 'How are you?'
