title: An Alphabet for Everyone
tier: 2
steps:
  - read: Korean was once written with thousands of Chinese characters, which few people had time to learn. King Sejong wanted ordinary people to be able to put their concerns in writing.
  - spell: Which king wanted a change?
    answer: Sejong
    acceptedAnswers: [King Sejong]
  - read: In 1446 he published a new alphabet, now called Hangul. Its basic consonants are simple diagrams of the mouth, tongue and throat.
  - spell: What is the alphabet called?
    answer: Hangul
    acceptedAnswers: [Hangeul]
  - spell: Spell "tongue".
    answer: tongue
  - read: Some officials objected, but it spread through letters and stories. Modern Hangul has fourteen basic consonants and ten basic vowels, and it has its own national holiday.
  - spell: Fourteen consonants plus ten vowels make how many letters?
    answer: 24
    acceptedAnswers: [twenty-four]
  - spell: What changes when a person gains a way to write?
