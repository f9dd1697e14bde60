title: An Orchestra of Bronze
tier: 3
steps:
  - read: "A gamelan is an orchestra from Indonesia made mostly of percussion: bronze gongs, metal bars and drums. Each set is tuned to itself, and some have their own names."
  - spell: Which country is the gamelan from?
    answer: Indonesia
  - spell: Spell "percussion".
    answer: percussion
  - read: On Bali, instruments come in pairs tuned slightly apart, which makes the sound shimmer. One common scale has five notes.
  - spell: How many notes are in that scale?
    answer: 5
    acceptedAnswers: [five]
  - read: Two players often share a melody, each filling the other's gaps. These interlocking parts can go faster than either could play alone.
  - spell: What word describes parts that fill each other's gaps?
    answer: interlocking
  - spell: What can you do with a partner that neither of you could do alone?
