title: The Ramp at the Corner
tier: 2
steps:
  - read: A curb six inches high can stop a wheelchair like a wall. For much of the last century, nearly every street corner had one.
  - spell: How many inches high is that curb?
    answer: 6
    acceptedAnswers: [six]
  - read: Disabled activists demanded equal access. In Berkeley, California, they won a connected route in the 1970s. In Denver, protesters took sledgehammers to a curb.
  - spell: In which city did protesters use sledgehammers?
    answer: Denver
  - spell: Spell "access".
    answer: access
  - read: Once the ramps arrived, people with strollers, carts and suitcases used them too. Designers call this the curb cut effect. Captions on videos are another example.
  - spell: Which feature of videos is another example?
    answer: captions
    acceptedAnswers: [caption, subtitles]
  - spell: Which barrier would you remove next?
