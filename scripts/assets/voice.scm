;; Festival set-up for speech.sh.
(voice_cmu_us_slt_arctic_hts)

;; A lone "A" is read as the article, so the letter gets a word of its own.
(lex.add.entry '("aletter" nil (((ey) 1))))

;; The voice learnt from whole sentences, and a word on its own comes out clipped and uneven.
;; So every text is spoken after this lead-in, which is then cut off.
(set! lead_in "Now we can look at the picture and say the next word together")
(set! lead_in_words 13)

;; Pause at every comma, so that the cut always falls in silence.
(set! phrase_cart_tree simple_phrase_cart_tree)
(Parameter.set 'Phrase_Method 'cart_tree)

(define (speak text pace file)
  "Saves the lead-in and TEXT to FILE, and prints the time of the pause between them."
  (set! hts_engine_params (cons (list "-r" pace) hts_engine_params))
  (set! spoken (utt.synth (eval (list 'Utterance 'Text (string-append lead_in ", " text)))))
  (set! first_word (nth lead_in_words (utt.relation.items spoken 'Word)))
  (utt.save.wave spoken file 'riff)
  (format t "%f\n"
    (- (item.feat first_word "R:SylStructure.daughter1.daughter1.R:Segment.p.end") 0.02)))
